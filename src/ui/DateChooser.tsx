import { Dialog } from "@/ui/Dialog";
import { GlyphButton } from "@/ui/GlyphButton";
import { usePalette } from "@/ui/palette";
import { Pill } from "@/ui/Pill";
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform } from "react-native";

export type DateChooserProps = {
  label: string;
  mode: "date" | "time";
  value: string | undefined;
  onChange: (text: string) => void;
};

/** The system's picker. On Android it is a dialog of its own; on iOS it is a view that needs one. */
export function DateChooser({ label, mode, value, onChange }: DateChooserProps): ReactNode {
  const palette = usePalette();
  const [shown, setShown] = useState<Date | null>(null);
  const close = (): void => setShown(null);

  function open(): void {
    Keyboard.dismiss();
    if (value === undefined) setShown(new Date());
    else setShown(parseISO(mode === "date" ? value : `2001-01-01T${value}`));
  }

  function choose(date: Date): void {
    close();
    onChange(format(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm"));
  }

  return (
    <>
      <GlyphButton
        label={label}
        look="soft"
        glyph={mode === "date" ? "calendar-outline" : "time-outline"}
        onPress={open}
      />
      {shown && Platform.OS === "android" && (
        <DateTimePicker
          value={shown}
          mode={mode}
          accentColor={palette.accent}
          onValueChange={(_event, date) => choose(date)}
          onDismiss={close}
        />
      )}
      {shown && Platform.OS === "ios" && (
        <Dialog title={label} onDismiss={close}>
          <DateTimePicker
            value={shown}
            mode={mode}
            display="spinner"
            onValueChange={(_event, date) => setShown(date)}
          />
          <Pill label="Done" onPress={() => choose(shown)} />
          <Pill label="Cancel" look="soft" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
