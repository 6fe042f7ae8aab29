import { TankPage } from "@/series/components/TankPage";
import { useTankOverview } from "@/series/hooks/useSeries";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function TankRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Loaded query={useTankOverview(id)}>{(overview) => <TankPage {...overview} />}</Loaded>;
}
