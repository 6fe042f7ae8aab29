import type { Kit } from "@/kits/kit";
import { provenanceOf } from "@/kits/referenceKits";
import { formatConversion } from "@/kits/wording";
import { formatFigure } from "@/measures/numbers";
import { parameterName } from "@/measures/parameters";
import { Group } from "@/ui/Group";
import { Panel } from "@/ui/layout";
import { Fact } from "@/ui/Row";
import { Aside } from "@/ui/Txt";
import type { ReactNode } from "react";

export function KitFacts({ kit }: { kit: Kit }): ReactNode {
  const provenance = provenanceOf(kit.id);
  const estimate = (field: keyof Kit): string =>
    provenance?.estimated.includes(field) ? " (estimate)" : "";
  const range = `${formatFigure(kit.minCount)} to ${formatFigure(kit.maxCount)}`;
  return (
    <>
      <Group title="Details">
        <Fact label="Parameter">{parameterName(kit.parameter)}</Fact>
        <Fact label="Unit">{kit.unit}</Fact>
        <Fact label="Count">{kit.countLabel}</Fact>
        {kit.colourSteps && <Fact label="Card">{formatConversion(kit)}</Fact>}
        {!kit.colourSteps && <Fact label="Factor">{formatFigure(kit.factorPerStep)}</Fact>}
        {!kit.colourSteps && <Fact label="Offset">{formatFigure(kit.offset)}</Fact>}
        <Fact label="Range">{`${range}, by ${formatFigure(kit.stepIncrement)}`}</Fact>
        <Fact label="Sample">{`${formatFigure(kit.sampleVolumeMl)} ml${estimate("sampleVolumeMl")}`}</Fact>
        <Fact label="Tests per bottle">{`${kit.nominalTests}${estimate("nominalTests")}`}</Fact>
        {!kit.isBuiltIn && <Fact label="Revision">{String(kit.revision)}</Fact>}
      </Group>
      {provenance && (
        <Group title="Sources" footnote="Leaflets vary. Check yours against the example above.">
          <Fact label="Conversion">{provenance.conversion}</Fact>
          <Panel gap={8}>
            {provenance.note !== undefined && <Aside tone="ink">{provenance.note}</Aside>}
            {provenance.sources.map((source) => (
              <Aside key={source} selectable>
                {source}
              </Aside>
            ))}
          </Panel>
        </Group>
      )}
    </>
  );
}
