import { asTyped } from "@/measures/typedNumbers";
import { useLogAction } from "@/storage/useLogAction";
import { type Tank, type TankDetails, tankDraftSchema } from "@/tanks/tank";
import { saveTank } from "@/tanks/tankStore";
import { Field } from "@/ui/Field";
import { FormPage } from "@/ui/FormPage";
import { useLeaveGuard } from "@/ui/leaving";
import { useDraft } from "@/ui/useDraft";
import type { ReactNode } from "react";

export function TankForm({ tank }: { tank?: Tank }): ReactNode {
  const draft = useDraft(
    { name: tank?.name ?? "", volumeL: tank?.volumeL ? asTyped(tank.volumeL) : "" },
    tankDraftSchema,
  );
  const leave = useLeaveGuard(draft.dirty);
  const { run, failure } = useLogAction();

  const save = (details: TankDetails): Promise<void> =>
    run(
      (log) => saveTank(log, details, tank?.id),
      () => leave(),
    );

  return (
    <FormPage onSave={() => draft.submit(save)} failure={failure} invalid={draft.invalid}>
      <Field label="Name" {...draft.field("name")} />
      <Field label="Volume (litres)" hint="Optional" keypad="decimal" {...draft.field("volumeL")} />
    </FormPage>
  );
}
