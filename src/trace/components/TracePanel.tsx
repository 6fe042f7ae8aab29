import { formatLevel, formatValue } from "@/kits/wording";
import { clockOf } from "@/measures/calendar";
import { formatOffset, inUnit } from "@/measures/units";
import { formatLotChange } from "@/series/lotSteps";
import { openReading } from "@/series/openReading";
import { reagentOf } from "@/series/series";
import { useShownUnit } from "@/settings/usePreferences";
import type { Traced } from "@/trace/hooks/useTrace";
import { HEADINGS, formatBottleThen, formatChange, reasonFor } from "@/trace/wording";
import { Group } from "@/ui/Group";
import { Panel } from "@/ui/layout";
import { Pill } from "@/ui/Pill";
import { Row } from "@/ui/Row";
import { Aside, Txt } from "@/ui/Txt";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function TracePanel({ found: { reading, bottle, kit }, evidence }: Traced): ReactNode {
  const { finding, usual, witness, lotChange } = evidence;
  const { parameter, tankId } = reading;
  const unit = useShownUnit(parameter);
  const shown = (level: number): number => inUnit(level, kit.unit, unit);
  const other = witness?.point ?? evidence.nearest;
  const otherReagent = other && reagentOf(evidence.series, other);

  function retest(): void {
    router.dismissTo({ pathname: "/log", params: { tank: tankId, parameter, besides: bottle.id } });
  }

  return (
    <Group title="Trace">
      <Panel gap={6}>
        <Txt role="heading" aria-level={3} size="title">
          {HEADINGS[finding]}
        </Txt>
        <Aside>{reasonFor(evidence)}</Aside>
      </Panel>
      {finding === "cannotTell" && (
        <Panel>
          <Aside tone="ink">
            Retest the same water with another bottle before acting. If two hours have passed, test
            with both.
          </Aside>
          <Pill label="Retest with another bottle" look="soft" onPress={retest} />
        </Panel>
      )}
      {usual && (
        <Row
          title="Change"
          value={formatChange(usual, kit, unit)}
          detail={`From a usual level of ${formatLevel(shown(usual.level), kit, unit)}`}
        />
      )}
      <Row
        title={`Lot ${bottle.lot}, at the time`}
        detail={formatBottleThen(bottle, reading, evidence.testNumber)}
      />
      {lotChange && (
        <Row
          title="Lot step"
          value={formatLotChange(lotChange, unit)}
          detail="One of this bottle’s first readings here"
        />
      )}
      {other && otherReagent && (
        <Row
          title={witness ? "Witness" : "Same water"}
          value={formatValue(otherReagent.kit, other.rawCount, unit)}
          detail={`${otherReagent.kit.name}, lot ${otherReagent.bottle.lot}, at ${clockOf(other)}`}
          onPress={() => openReading(other)}
        >
          {witness && witness.offset !== 0 && (
            <Aside>{`Allowing for its usual offset of ${formatOffset(shown(witness.offset), parameter, unit)}`}</Aside>
          )}
        </Row>
      )}
      {evidence.elsewhere.map((point) => (
        <Row
          key={point.id}
          title={point.tankName}
          value={formatValue(kit, point.rawCount, unit)}
          detail={`Same bottle, that day at ${clockOf(point)}`}
          onPress={() => openReading(point)}
        />
      ))}
    </Group>
  );
}
