import { REGULAR } from "@/ui/fonts";
import { Pile, RADIUS } from "@/ui/layout";
import { usePalette } from "@/ui/palette";
import { Aside } from "@/ui/Txt";
import type { ReactNode } from "react";
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from "react-native";

const KEYPADS = {
  text: {},
  code: { autoCapitalize: "none", autoCorrect: false },
  whole: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  // The iOS decimal pad has no minus sign.
  signed: Platform.select<TextInputProps>({
    android: { keyboardType: "numeric" },
    default: { keyboardType: "numbers-and-punctuation" },
  }),
} satisfies Record<string, TextInputProps>;

export type FieldProps = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  hint?: string;
  placeholder?: string;
  keypad?: keyof typeof KEYPADS;
  multiline?: boolean;
  autoFocus?: boolean;
};

export function FieldError({ children }: { children?: string | null }): ReactNode {
  if (!children) return null;
  return (
    <Aside role="alert" aria-live="polite" tone="danger">
      {children}
    </Aside>
  );
}

/** The box alone, for a control that lays out its own label and error. */
export function Entry({
  label,
  onChange,
  error,
  keypad = "text",
  style,
  ...input
}: Omit<FieldProps, "hint"> & { style?: StyleProp<TextStyle> }): ReactNode {
  const { ink, quiet, card, danger, outline } = usePalette();
  return (
    <TextInput
      {...KEYPADS[keypad]}
      {...input}
      aria-label={label}
      onChangeText={onChange}
      placeholderTextColor={quiet}
      style={[
        styles.entry,
        input.multiline && styles.multiline,
        { color: ink, backgroundColor: card, borderColor: error ? danger : outline },
        style,
      ]}
    />
  );
}

/** A labelled text field with its error beside it. Children sit to the right of the box. */
export function Field({
  hint,
  children,
  ...entry
}: FieldProps & { children?: ReactNode }): ReactNode {
  return (
    <Pile gap={6}>
      <Aside bold>{entry.label}</Aside>
      <View style={styles.line}>
        <Entry {...entry} />
        {children}
      </View>
      {entry.error ? <FieldError>{entry.error}</FieldError> : hint ? <Aside>{hint}</Aside> : null}
    </Pile>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  entry: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: REGULAR,
    fontSize: 17,
  },
  multiline: { minHeight: 72, textAlignVertical: "top" },
});
