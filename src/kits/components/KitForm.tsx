import { ConversionFields } from "@/kits/components/ConversionFields";
import { MeasureFields } from "@/kits/components/MeasureFields";
import { conversionOf } from "@/kits/conversion";
import type { Kit, KitDesign } from "@/kits/kit";
import { kitDraftSchema, typeKit } from "@/kits/kitDraft";
import { saveKit } from "@/kits/kitStore";
import { formatConversion, workedExample } from "@/kits/wording";
import { parameterName } from "@/measures/parameters";
import { asTyped } from "@/measures/typedNumbers";
import { useLogAction } from "@/storage/useLogAction";
import { Callout } from "@/ui/Callout";
import { Columns } from "@/ui/Columns";
import { Field } from "@/ui/Field";
import { FormPage } from "@/ui/FormPage";
import { Group } from "@/ui/Group";
import { useLeaveGuard } from "@/ui/leaving";
import { Fact, Row } from "@/ui/Row";
import { Segments } from "@/ui/Segments";
import { useDraft } from "@/ui/useDraft";
import { router } from "expo-router";
import type { ReactNode } from "react";

type Props = {
  start?: KitDesign;
  /** The kit to edit. Without it, a new one is added. */
  id?: string;
  inUse?: boolean;
  onSaved: (kit: Kit) => void;
};

export function KitForm({ start, id, inUse, onSaved }: Props): ReactNode {
  const draft = useDraft(typeKit(start), kitDraftSchema);
  const leave = useLeaveGuard(draft.dirty);
  const { run, failure } = useLogAction();
  const locked = inUse && start && id ? { ...start, id } : undefined;

  const save = (design: KitDesign): Promise<void> =>
    run(
      (log) => saveKit(log, { ...design, ...(locked && conversionOf(locked)) }, id),
      (kit) => leave(() => onSaved(kit)),
    );

  return (
    <FormPage onSave={() => draft.submit(save)} failure={failure} invalid={draft.invalid}>
      <Field label="Name" {...draft.field("name")} />
      {locked ? (
        <Group footnote="This kit has a bottle, so its conversion changes only through a preview.">
          <Fact label="Measures">{`${parameterName(locked.parameter)} in ${locked.unit}`}</Fact>
          <Fact label="Conversion">{formatConversion(locked)}</Fact>
          <Row
            glyph="git-compare-outline"
            title="Correct conversion"
            onPress={() =>
              router.replace({ pathname: "/kits/[id]/correct", params: { id: locked.id } })
            }
          />
        </Group>
      ) : (
        <>
          <MeasureFields draft={draft} />
          <ConversionFields draft={draft} unit={draft.values.unit} />
        </>
      )}
      {draft.values.card ? (
        <Segments
          label="Read between colours"
          options={["1", asTyped(0.5)]}
          nameOf={(increment) => (increment === "1" ? "Whole steps" : "Half steps too")}
          value={draft.values.stepIncrement}
          onChange={(stepIncrement) => draft.set({ stepIncrement })}
        />
      ) : (
        <Columns>
          <Field label="What is counted" keypad="code" {...draft.field("countLabel")} />
          <Field label="Increment" keypad="decimal" {...draft.field("stepIncrement")} />
          <Field label="Lowest count" keypad="decimal" {...draft.field("minCount")} />
          <Field label="Highest count" keypad="decimal" {...draft.field("maxCount")} />
        </Columns>
      )}
      <Columns>
        <Field label="Sample (ml)" keypad="decimal" {...draft.field("sampleVolumeMl")} />
        <Field label="Tests per bottle" keypad="whole" {...draft.field("nominalTests")} />
      </Columns>
      <Callout title="Check against the leaflet">
        {draft.result && workedExample(draft.result)}
      </Callout>
    </FormPage>
  );
}
