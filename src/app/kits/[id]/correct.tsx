import { CorrectionForm } from "@/corrections/components/CorrectionForm";
import { useKitBasis } from "@/corrections/hooks/useCorrections";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function CorrectKitRoute(): ReactNode {
  const { id, bottle, restore, side } = useLocalSearchParams<{
    id: string;
    bottle?: string;
    restore?: string;
    side?: string;
  }>();
  const query = useKitBasis(id);
  return (
    <Loaded query={query}>
      {(basis) => (
        <CorrectionForm
          basis={basis}
          refresh={query.refetch}
          bottleId={bottle}
          restore={
            restore ? { id: restore, side: side === "after" ? "after" : "before" } : undefined
          }
        />
      )}
    </Loaded>
  );
}
