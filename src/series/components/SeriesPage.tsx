import { parameterName } from "@/measures/parameters";
import { KitChips, OffsetBanner } from "@/series/components/KitComparison";
import { ScrubChart } from "@/series/components/ScrubChart";
import { SeriesLists } from "@/series/components/SeriesLists";
import type { RangedSeries } from "@/series/hooks/useSeries";
import { lotChangesOf } from "@/series/lotSteps";
import { RANGES, RANGE_NAMES, type Range } from "@/series/ranges";
import { reagentOf } from "@/series/series";
import { useLotWindow, useShownUnit } from "@/settings/usePreferences";
import { HeaderTitle } from "@/ui/header";
import { Panel } from "@/ui/layout";
import { Page } from "@/ui/Page";
import { Prompt } from "@/ui/Prompt";
import { Segments } from "@/ui/Segments";
import { Txt } from "@/ui/Txt";
import { router } from "expo-router";
import { type ReactNode, memo, useDeferredValue, useMemo, useState } from "react";

type Props = { found: RangedSeries; onRange: (range: Range) => void };

function RangedPage({ found, onRange }: Props): ReactNode {
  const { seriesKey, tank, range, kits } = found;
  const { parameter } = seriesKey;
  const unit = useShownUnit(parameter);
  const windowN = useLotWindow();
  const [hidden, setHidden] = useState<string[]>([]);
  const compares = kits.length > 1;

  const view = useMemo(() => {
    const whole = found.series;
    const off = compares ? hidden : [];
    const points = off.length
      ? whole.points.filter((point) => !off.includes(reagentOf(whole, point).kit.id))
      : whole.points;
    const shown = lotChangesOf(whole, windowN).filter(({ kit }) => !off.includes(kit.id));
    return { series: { ...whole, points }, changes: shown };
  }, [found, compares, hidden, windowN]);
  // What is below the chart follows it, and does not hold it up.
  const listed = useDeferredValue<typeof view | null>(view, null);

  return (
    <Page>
      <HeaderTitle>{`${parameterName(parameter)} · ${tank.name}`}</HeaderTitle>
      {kits.length === 0 ? (
        <Prompt
          glyph="analytics-outline"
          title="No readings yet"
          message="The chart starts with your first test."
          action="Log a test"
          onPress={() =>
            router.dismissTo({ pathname: "/log", params: { tank: tank.id, parameter } })
          }
        />
      ) : (
        <>
          <Segments
            label="Range"
            options={RANGES}
            nameOf={(each) => RANGE_NAMES[each]}
            value={range}
            onChange={onRange}
          />
          {view.series.points.length > 0 ? (
            <ScrubChart {...view} kits={kits} unit={unit} />
          ) : (
            <Panel>
              <Txt centred tone="quiet">
                {found.series.points.length > 0
                  ? "Switch a kit on to see its readings."
                  : "No readings in this range. Choose a longer one."}
              </Txt>
            </Panel>
          )}
          {compares && <KitChips kits={kits} hidden={hidden} onHide={setHidden} />}
          {listed && compares && <OffsetBanner seriesKey={seriesKey} hidden={hidden} unit={unit} />}
          {listed && <SeriesLists {...listed} unit={unit} />}
        </>
      )}
    </Page>
  );
}

/** While another range loads, the one on screen is not drawn again. */
export const SeriesPage = memo(RangedPage);
