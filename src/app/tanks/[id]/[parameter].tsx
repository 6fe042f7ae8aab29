import { asParameter } from "@/measures/parameters";
import { SeriesLoader } from "@/series/components/SeriesPage";
import { asRange } from "@/series/ranges";
import { NothingHere } from "@/ui/Loaded";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function SeriesRoute(): ReactNode {
  const link = useLocalSearchParams<{ id: string; parameter: string; range?: string }>();
  const parameter = asParameter(link.parameter);
  if (!parameter) return <NothingHere />;
  return (
    <SeriesLoader
      seriesKey={{ tankId: link.id, parameter }}
      range={asRange(link.range)}
      onRange={(range) => router.setParams({ range })}
    />
  );
}
