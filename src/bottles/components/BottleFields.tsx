import type { TypedBottle } from "@/bottles/bottleDraft";
import { formatDay } from "@/measures/calendar";
import { typedDay, typedExpiry } from "@/measures/typedDates";
import { DateField } from "@/ui/DateField";
import { Field } from "@/ui/Field";
import type { Draft } from "@/ui/useDraft";
import type { ReactNode } from "react";

type Props = { draft: Draft<TypedBottle>; estimateHint?: string };

export function BottleFields({ draft, estimateHint }: Props): ReactNode {
  const opened = typedDay.safeParse(draft.values.openedOn).data;
  const expires = typedExpiry.safeParse(draft.values.expiresOn).data;
  return (
    <>
      <Field label="Lot" keypad="code" {...draft.field("lot")} />
      <DateField
        label="Open date"
        mode="date"
        understood={opened}
        hint={opened && formatDay(opened)}
        {...draft.field("openedOn")}
      />
      <DateField
        label="Expiry date"
        mode="date"
        understood={expires}
        hint={
          expires ? `Good through ${formatDay(expires)}` : "A day, or a month and year: 03/2029"
        }
        {...draft.field("expiresOn")}
      />
      <Field
        label="Tests estimated"
        keypad="whole"
        hint={estimateHint}
        {...draft.field("testsEstimated")}
      />
    </>
  );
}
