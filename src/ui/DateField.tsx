import { DateChooser } from "@/ui/DateChooser";
import { Field, type FieldProps } from "@/ui/Field";
import type { ReactNode } from "react";

type Props = FieldProps & {
  mode: "date" | "time";
  /** What the text means, as "2027-03-31" or "18:05", for the picker to open on. */
  understood: string | undefined;
};

/** A date or time that can be typed or picked. */
export function DateField({ mode, understood, ...field }: Props): ReactNode {
  return (
    <Field keypad="code" placeholder={mode === "date" ? "YYYY-MM-DD" : "HH:MM"} {...field}>
      <DateChooser
        label={`Pick ${field.label.toLowerCase()}`}
        mode={mode}
        value={understood}
        onChange={field.onChange}
      />
    </Field>
  );
}
