import { parameterName } from "@/measures/parameters";
import { KitChips, OffsetBanner } from "@/series/components/KitComparison";
import { ScrubChart } from "@/series/components/ScrubChart";
import { SeriesLists } from "@/series/components/SeriesLists";
import { type RangedSeries, useRangedSeries } from "@/series/hooks/useSeries";
import { lotChangesOf } from "@/series/lotSteps";
import type { SeriesKey } from "@/series/points";
import { RANGES, RANGE_NAMES, type Range } from "@/series/ranges";
import { reagentOf } from "@/series/series";
import { useLotWindow, useShownUnit } from "@/settings/usePreferences";
import { Panel } from "@/ui/layout";
import { Loaded } from "@/ui/Loaded";
import { Page } from "@/ui/Page";
import { Prompt } from "@/ui/Prompt";
import { Segments } from "@/ui/Segments";
import { Txt } from "@/ui/Txt";
import { useAfterPaint } from "@/ui/useAfterPaint";
import { Stack, router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";

type Props = { seriesKey: SeriesKey; found: RangedSeries; onRange: (range: Range) => void };

function SeriesPage({ seriesKey, found, onRange }: Props): ReactNode {
  const { tank, range, kits } = found;
  const { parameter } = seriesKey;
  const unit = useShownUnit(parameter);
  const windowN = useLotWindow();
  const [hidden, setHidden] = useState<string[]>([]);
  const painted = useAfterPaint();
  const compares = kits.length > 1;

  const { series, changes } = useMemo(() => {
    const whole = found.series;
    const off = compares ? hidden : [];
    const points = off.length
      ? whole.points.filter((point) => !off.includes(reagentOf(whole, point).kit.id))
      : whole.points;
    const shown = lotChangesOf(whole, windowN).filter(({ kit }) => !off.includes(kit.id));
    return { series: { ...whole, points }, changes: shown };
  }, [found, compares, hidden, windowN]);

  return (
    <Page>
      <Stack.Screen options={{ title: `${parameterName(parameter)} · ${tank.name}` }} />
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
          {series.points.length > 0 ? (
            <ScrubChart series={series} changes={changes} kits={kits} unit={unit} />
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
          {painted && compares && (
            <OffsetBanner seriesKey={seriesKey} hidden={hidden} unit={unit} />
          )}
          {painted && <SeriesLists series={series} changes={changes} unit={unit} />}
        </>
      )}
    </Page>
  );
}

export function SeriesLoader({
  range,
  ...page
}: Omit<Props, "found"> & { range: Range | undefined }): ReactNode {
  return (
    <Loaded query={useRangedSeries(page.seriesKey, range)}>
      {(found) => <SeriesPage {...page} found={found} />}
    </Loaded>
  );
}
