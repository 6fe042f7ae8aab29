import type { DateChooserProps } from "@/ui/DateChooser";
import { GlyphButton } from "@/ui/GlyphButton";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";

export function DateChooser({ label, mode, value, onChange }: DateChooserProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <input
        ref={input}
        type={mode}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value)}
        style={{ position: "absolute", right: 0, bottom: 0, width: 40, visibility: "hidden" }}
      />
      <GlyphButton
        label={label}
        look="soft"
        glyph={mode === "date" ? "calendar-outline" : "time-outline"}
        onPress={() => input.current?.showPicker()}
      />
    </View>
  );
}
