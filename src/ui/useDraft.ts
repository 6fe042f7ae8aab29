import { useState } from "react";
import type { z } from "zod";

type TextKey<Values> = {
  [Key in keyof Values]: string extends Values[Key] ? Key : never;
}[keyof Values];

type Bound = { value: string; onChange: (text: string) => void; error: string | undefined };

export type Draft<Values> = {
  values: Values;
  set(changes: Partial<Values>): void;
  /** The props of the text field for a key. */
  field(key: TextKey<Values> & string): Bound;
  errorAt(path: string): string | undefined;
  /** Whether errors are showing. */
  invalid: boolean;
  dirty: boolean;
};

export type CheckedDraft<Values, Result> = Draft<Values> & {
  /** What the values mean, while they are valid. */
  result: Result | undefined;
  /** Calls `save` if the values are valid, and shows the errors if not. */
  submit(save: (result: Result) => void): void;
  /** Like `set`, and hides the errors until the next try. */
  restart(changes: Partial<Values>): void;
};

/** The state of a form whose rules are one schema. */
export function useDraft<Values extends object, Result>(
  initial: Values,
  schema: z.ZodType<Result, NoInfer<Values>>,
  { live = false }: { live?: boolean } = {},
): CheckedDraft<Values, Result> {
  const [untouched] = useState(initial);
  const [values, setValues] = useState(initial);
  const [showErrors, setShowErrors] = useState(live);
  const { data, error } = schema.safeParse(values);
  const issues = showErrors && error ? error.issues : [];

  const set = (changes: Partial<Values>): void => setValues((old) => ({ ...old, ...changes }));
  const errorAt = (path: string): string | undefined =>
    issues.find((issue) => issue.path.join(".") === path)?.message;

  return {
    values,
    set,
    errorAt,
    invalid: issues.length > 0,
    field: (key) => ({
      value: String(values[key]),
      onChange: (text) => setValues((old) => ({ ...old, [key]: text })),
      error: errorAt(key),
    }),
    dirty: JSON.stringify(values) !== JSON.stringify(untouched),
    result: data,
    submit: (save) => (data === undefined ? setShowErrors(true) : save(data)),
    restart: (changes) => {
      set(changes);
      setShowErrors(live);
    },
  };
}
