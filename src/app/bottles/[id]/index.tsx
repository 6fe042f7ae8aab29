import { BottlePage } from "@/bottles/components/BottlePage";
import { useReagent } from "@/bottles/hooks/useBottles";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function BottleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useReagent(id)}>
      {({ hasReadings, ...reagent }) => <BottlePage reagent={reagent} hasReadings={hasReadings} />}
    </Loaded>
  );
}
