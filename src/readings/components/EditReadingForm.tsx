import { formatDay } from "@/measures/calendar";
import { asTyped } from "@/measures/typedNumbers";
import { CountFields, TimeFields } from "@/readings/components/EntryFields";
import { type CheckedEntry, type TypedEntry, entryRules, typeMoment } from "@/readings/entryDraft";
import type { EditableReading } from "@/readings/hooks/useReadings";
import { editReading } from "@/readings/readingStore";
import { useLogAction } from "@/storage/useLogAction";
import { Field } from "@/ui/Field";
import { FormPage } from "@/ui/FormPage";
import { useLeaveGuard } from "@/ui/leaving";
import { Picker } from "@/ui/Picker";
import { useDraft } from "@/ui/useDraft";
import { type ReactNode, useMemo, useState } from "react";

export function EditReadingForm({ found }: { found: EditableReading }): ReactNode {
  const { reading, kit, tanks, bottles } = found;
  const rules = useMemo(() => entryRules(kit, reading), [kit, reading]);
  const draft = useDraft<TypedEntry, CheckedEntry>(
    { count: asTyped(reading.rawCount), when: typeMoment(reading), note: reading.note ?? "" },
    rules.entry,
  );
  const [tankId, setTankId] = useState(reading.tankId);
  const [bottleId, setBottleId] = useState(reading.bottleId);
  const bottle = bottles.find(({ id }) => id === bottleId) ?? found.bottle;
  const leave = useLeaveGuard(
    draft.dirty || tankId !== reading.tankId || bottleId !== reading.bottleId,
  );
  const { run, failure } = useLogAction();

  const save = (entry: CheckedEntry): Promise<void> =>
    run(
      (log) => editReading(log, reading.id, { ...entry, tankId, bottleId }),
      () => leave(),
    );

  return (
    <FormPage onSave={() => draft.submit(save)} failure={failure} invalid={draft.invalid}>
      <Picker
        label="Tank"
        options={tanks.map(({ id, name }) => ({ value: id, label: name }))}
        value={tankId}
        onChange={setTankId}
      />
      <Picker
        label="Bottle"
        options={bottles.map(({ id, lot, openedOn }) => ({
          value: id,
          label: `Lot ${lot}, opened ${formatDay(openedOn)}`,
        }))}
        value={bottleId}
        onChange={setBottleId}
      />
      <CountFields
        reagent={{ bottle, kit }}
        draft={draft}
        before={reading}
        lastCount={reading.rawCount}
      />
      <TimeFields draft={draft} />
      <Field label="Note" multiline {...draft.field("note")} />
    </FormPage>
  );
}
