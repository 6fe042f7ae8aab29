import { MoveForm } from "@/corrections/components/MoveForm";
import { useBottleBasis } from "@/corrections/hooks/useCorrections";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function MoveBottleRoute(): ReactNode {
  const { id, to } = useLocalSearchParams<{ id: string; to?: string }>();
  const query = useBottleBasis(id);
  return (
    <Loaded query={query}>
      {(basis) => (
        <MoveForm basis={basis} refresh={query.refetch} bottleId={id} initialKitId={to} />
      )}
    </Loaded>
  );
}
