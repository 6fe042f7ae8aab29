import { type Reagent, expiryStatus, formatUsage } from "@/bottles/bottle";
import { formatDay } from "@/measures/calendar";
import { Meter } from "@/ui/Meter";
import { Row } from "@/ui/Row";
import { Aside } from "@/ui/Txt";
import type { ReactNode } from "react";

type Props = { reagent: Reagent; onPress?: () => void };

export function BottleRow({ reagent: { bottle, kit }, onPress }: Props): ReactNode {
  const active = bottle.retiredAt === null;
  const status = expiryStatus(bottle);
  const warns = active && !status.ok;
  return (
    <Row
      title={kit.name}
      value={`Lot ${bottle.lot}`}
      detail={`Opened ${formatDay(bottle.openedOn)}`}
      onPress={onPress}
    >
      <Aside tone={warns ? "expiry" : "quiet"} bold={warns}>
        {`Expiry ${formatDay(bottle.expiresOn)} · ${status.text}`}
      </Aside>
      <Meter
        label="Tests used"
        fraction={bottle.testsUsed / bottle.testsEstimated}
        tone={active ? "accent" : "outline"}
      />
      <Aside>{formatUsage(bottle)}</Aside>
    </Row>
  );
}
