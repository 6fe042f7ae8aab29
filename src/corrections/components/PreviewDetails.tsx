import { TankPreview } from "@/corrections/components/TankPreview";
import { latestShift } from "@/corrections/effects";
import type { Proposal } from "@/corrections/proposal";
import { consequencesOf, formatDifference, formatReach } from "@/corrections/wording";
import { formatLevel } from "@/kits/wording";
import type { Unit } from "@/measures/units";
import { Callout } from "@/ui/Callout";
import { Panel } from "@/ui/layout";
import { Aside, Txt } from "@/ui/Txt";
import { type ReactNode, memo } from "react";

type Props = { proposal: Proposal; unit: Unit };

export function LargeChange({ proposal, unit }: Props): ReactNode {
  const large = proposal.scope.tanks
    .map((tank) => latestShift(proposal, tank, unit))
    .find(({ isLarge }) => isLarge);
  if (!large) return null;
  const before = formatLevel(large.before, proposal.scope.source, unit);
  return (
    <Callout kind="problem" title="A change of more than 25%">
      {`${before} would become ${formatLevel(large.after, proposal.target, unit)}. Check for a slip.`}
    </Callout>
  );
}

function Details({ proposal, unit }: Props): ReactNode {
  const { scope, target } = proposal;
  const lines = [
    formatReach(proposal),
    ...consequencesOf(proposal),
    "Your counts stay as they are, and you can take this back from the kit’s page.",
  ];
  return (
    <>
      <Panel gap={4}>
        <Txt bold>{formatDifference(scope.source, target)}</Txt>
        {lines.map((line) => line && <Aside key={line}>{line}</Aside>)}
      </Panel>
      {scope.tanks.map((tank) => (
        <TankPreview key={tank.tank.id} proposal={proposal} scope={tank} unit={unit} />
      ))}
    </>
  );
}

export const PreviewDetails = memo(Details);
