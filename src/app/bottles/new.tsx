import { NewBottleForm } from "@/bottles/components/NewBottleForm";
import { useKits } from "@/kits/hooks/useKits";
import { Loaded } from "@/ui/Loaded";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function NewBottleRoute(): ReactNode {
  const { kit, after, search } = useLocalSearchParams<{
    kit?: string;
    after?: string;
    search?: string;
  }>();
  return (
    <Loaded query={useKits()}>
      {(kits) => (
        <NewBottleForm
          kits={kits}
          kitId={kit}
          onKit={(id) => router.setParams({ kit: id })}
          after={after}
          search={search}
        />
      )}
    </Loaded>
  );
}
