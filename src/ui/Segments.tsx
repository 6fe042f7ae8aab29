import { Across } from "@/ui/layout";
import { usePalette } from "@/ui/palette";
import { Touch } from "@/ui/Touch";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  nameOf?: (value: Value) => string;
};

/** One choice among a few, all in view. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  nameOf = String,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  return (
    <Across
      gap={0}
      role="radiogroup"
      aria-label={label}
      style={[styles.round, { backgroundColor: palette.accentWash }]}
    >
      {options.map((option) => (
        <Touch
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.round,
            styles.segment,
            option === value && { backgroundColor: palette.accent },
          ]}
        >
          <Txt size="small" bold centred tone={option === value ? "onAccent" : "accent"}>
            {nameOf(option)}
          </Txt>
        </Touch>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: 22 },
  segment: { flexGrow: 1, flexShrink: 1, justifyContent: "center", paddingHorizontal: 12 },
});
