import { expiryTest } from "@/bottles/bottle";
import { formatCount, formatValue } from "@/kits/wording";
import { dayOf, formatDay, formatMoment } from "@/measures/calendar";
import type { Unit } from "@/measures/units";
import { type LotChange, formatLotChange } from "@/series/lotSteps";
import { openReading } from "@/series/openReading";
import type { Point } from "@/series/points";
import { type Series, reagentOf } from "@/series/series";
import { PagedGroup } from "@/ui/PagedGroup";
import { Row } from "@/ui/Row";
import { Aside } from "@/ui/Txt";
import { type ReactNode, memo } from "react";

type Props = { series: Series; changes: LotChange[]; unit: Unit };

function Lists({ series, changes, unit }: Props): ReactNode {
  const lotOf = (point: Point | undefined): string | undefined =>
    point && reagentOf(series, point).bottle.lot;
  return (
    <>
      <PagedGroup
        title="Lot changes"
        footnote="A step says that the level changed when the bottle did, not why."
        items={changes}
        newest={12}
      >
        {(change) => (
          <Row
            key={change.first.id}
            title={formatDay(dayOf(change.first))}
            value={formatLotChange(change, unit)}
            detail={`${change.kit.name}, lot ${lotOf(change.before[0])} → ${lotOf(change.first)}`}
            onPress={() => openReading(change.first)}
          />
        )}
      </PagedGroup>
      <PagedGroup title="Readings" items={series.points} newest={10}>
        {(point) => {
          const { bottle, kit } = reagentOf(series, point);
          return (
            <Row
              key={point.id}
              title={formatMoment(point)}
              value={formatValue(kit, point.rawCount, unit)}
              detail={`${formatCount(kit, point.rawCount)} · ${kit.name}, lot ${bottle.lot}`}
              onPress={() => openReading(point)}
            >
              {expiryTest(bottle)(point) && <Aside tone="expiry">Expired bottle</Aside>}
            </Row>
          );
        }}
      </PagedGroup>
    </>
  );
}

export const SeriesLists = memo(Lists);
