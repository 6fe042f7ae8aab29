import type { Bottle, BottleLabel } from "@/bottles/bottle";
import { bottleDraftSchema } from "@/bottles/bottleDraft";
import { editBottle } from "@/bottles/bottleStore";
import { BottleFields } from "@/bottles/components/BottleFields";
import { useLogAction } from "@/storage/useLogAction";
import { FormPage } from "@/ui/FormPage";
import { useLeaveGuard } from "@/ui/leaving";
import { useDraft } from "@/ui/useDraft";
import { type ReactNode, useMemo } from "react";

export function EditBottleForm({ bottle }: { bottle: Bottle }): ReactNode {
  const { lot, openedOn, expiresOn, testsEstimated } = bottle;
  const draft = useDraft(
    { lot, openedOn, expiresOn, testsEstimated: String(testsEstimated) },
    useMemo(() => bottleDraftSchema(bottle), [bottle]),
  );
  const leave = useLeaveGuard(draft.dirty);
  const { run, failure } = useLogAction();

  const save = (label: BottleLabel): Promise<void> =>
    run(
      (log) => editBottle(log, bottle.id, label),
      () => leave(),
    );

  return (
    <FormPage onSave={() => draft.submit(save)} failure={failure} invalid={draft.invalid}>
      <BottleFields draft={draft} />
    </FormPage>
  );
}
