import { asParameter } from "@/measures/parameters";
import { SeriesPage } from "@/series/components/SeriesPage";
import { useRangedSeries } from "@/series/hooks/useSeries";
import { type Range, asRange } from "@/series/ranges";
import { Loaded } from "@/ui/Loaded";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

function showRange(range: Range): void {
  router.setParams({ range });
}

export default function SeriesRoute(): ReactNode {
  const link = useLocalSearchParams<{ id: string; parameter: string; range?: string }>();
  const query = useRangedSeries(link.id, asParameter(link.parameter), asRange(link.range));
  return (
    <Loaded query={query}>{(found) => <SeriesPage found={found} onRange={showRange} />}</Loaded>
  );
}
