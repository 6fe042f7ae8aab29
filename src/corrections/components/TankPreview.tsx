import { Sketch } from "@/corrections/components/Sketch";
import { type Shift, effectsOf, latestShift } from "@/corrections/effects";
import type { Proposal } from "@/corrections/proposal";
import type { TankScope } from "@/corrections/scope";
import { formatLevel } from "@/kits/wording";
import { dayOf, formatDay } from "@/measures/calendar";
import { counted } from "@/measures/numbers";
import { type Unit, formatOffset, formatStep } from "@/measures/units";
import { Group } from "@/ui/Group";
import { PagedGroup } from "@/ui/PagedGroup";
import { Row } from "@/ui/Row";
import type { ReactNode } from "react";

type Props = { proposal: Proposal; scope: TankScope; unit: Unit };

export function TankPreview({ proposal, scope, unit }: Props): ReactNode {
  const { target } = proposal;
  const latest = latestShift(proposal, scope, unit);
  const { largest, lots, offsets } = effectsOf(proposal, scope, unit);
  const shift = ({ before, after }: Shift, write: typeof formatStep): string =>
    [before, after]
      .map((figure) => (figure === null ? "none" : write(figure, target.parameter, unit)))
      .join(" → ");
  const was = formatLevel(latest.before, proposal.scope.source, unit);

  return (
    <>
      <Group title={`${scope.tank.name} · ${counted(scope.readingCount, "reading")}`}>
        <Row title="Latest" value={`${was} → ${formatLevel(latest.after, target, unit)}`} />
        <Row title="Largest change" value={formatStep(largest, target.parameter, unit)} />
        <Sketch proposal={proposal} tank={scope} unit={unit} />
        {offsets.map((offset) => (
          <Row
            key={offset.a.id + offset.b.id}
            title="Kit offset"
            value={shift(offset, formatOffset)}
            detail={`${offset.b.name} vs ${offset.a.name}`}
          />
        ))}
      </Group>
      <PagedGroup title={`Lot steps that change in ${scope.tank.name}`} items={lots} newest={3}>
        {(lot) => (
          <Row
            key={lot.first.id}
            title={formatDay(dayOf(lot.first))}
            value={shift(lot, formatStep)}
          />
        )}
      </PagedGroup>
    </>
  );
}
