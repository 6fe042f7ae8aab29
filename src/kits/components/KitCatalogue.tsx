import { KitSearch } from "@/kits/components/KitSearch";
import { useKits } from "@/kits/hooks/useKits";
import { Loaded } from "@/ui/Loaded";
import { Page } from "@/ui/Page";
import { Pill } from "@/ui/Pill";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function KitCatalogue(): ReactNode {
  return (
    <Loaded query={useKits()}>
      {(kits) => (
        <Page
          footer={
            <Pill label="New custom kit" look="soft" onPress={() => router.push("/kits/new")} />
          }
        >
          <KitSearch
            kits={[...kits.values()]}
            onPick={({ id }) => router.push({ pathname: "/kits/[id]", params: { id } })}
          />
        </Page>
      )}
    </Loaded>
  );
}
