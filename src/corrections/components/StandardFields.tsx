import { fitToStandard } from "@/corrections/standard";
import { formatDifference } from "@/corrections/wording";
import { type Conversion, deriveValue } from "@/kits/conversion";
import { KIT_FIELDS, type Kit } from "@/kits/kit";
import { formatValue } from "@/kits/wording";
import { positiveField } from "@/measures/fields";
import { typedNumber } from "@/measures/typedNumbers";
import { Columns } from "@/ui/Columns";
import { Field } from "@/ui/Field";
import { Group } from "@/ui/Group";
import { Panel } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { Aside } from "@/ui/Txt";
import { type ReactNode, useState } from "react";

const knownField = typedNumber.pipe(positiveField);
// Not held to the kit's increment: a mean of several tests is a better count than any one.
const countField = typedNumber.pipe(KIT_FIELDS.minCount);

type Props = { kit: Kit; onUse: (conversion: Conversion) => void };

/** Turns "a 7.5 dKH standard took 14 drops" into a conversion. */
export function StandardFields({ kit, onUse }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState({ known: "", count: "" });
  if (!open) {
    return (
      <Group>
        <Row
          glyph="beaker-outline"
          title="Use a reference solution"
          onPress={() => setOpen(true)}
        />
      </Group>
    );
  }
  const known = knownField.safeParse(typed.known);
  const count = countField
    .refine((each) => deriveValue(kit, each) >= 0, "This kit cannot give that count.")
    .safeParse(typed.count);
  const fits = known.success && count.success ? fitToStandard(kit, known.data, count.data) : null;

  const option = (
    title: string,
    when: string,
    conversion: Conversion | null | undefined,
  ): ReactNode =>
    conversion && (
      <Row
        glyph="arrow-up-circle-outline"
        title={title}
        detail={`${formatDifference(kit, conversion)}. ${when}`}
        onPress={() => {
          onUse(conversion);
          setOpen(false);
        }}
      />
    );

  return (
    <Group title="Reference solution">
      <Panel>
        <Columns>
          <Field
            label={`Known value (${kit.unit})`}
            keypad="decimal"
            value={typed.known}
            error={typed.known ? known.error?.issues[0]?.message : undefined}
            onChange={(text) => setTyped({ ...typed, known: text })}
          />
          <Field
            label={`Count (${kit.countLabel})`}
            keypad="decimal"
            value={typed.count}
            error={typed.count ? count.error?.issues[0]?.message : undefined}
            onChange={(text) => setTyped({ ...typed, count: text })}
          />
        </Columns>
        {count.success && <Aside>{`The kit reads that as ${formatValue(kit, count.data)}.`}</Aside>}
      </Panel>
      {option("Scale", "For reagent that is too strong or too weak.", fits?.scaled)}
      {option("Shift", "For an error that is the same at every level.", fits?.shifted)}
    </Group>
  );
}
