import { KitHistory } from "@/corrections/components/KitHistory";
import { KitPage } from "@/kits/components/KitPage";
import { useKit } from "@/kits/hooks/useKits";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function KitRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useKit(id)}>
      {({ kit, inUse }) => (
        <KitPage kit={kit} inUse={inUse}>
          <KitHistory kit={kit} />
        </KitPage>
      )}
    </Loaded>
  );
}
