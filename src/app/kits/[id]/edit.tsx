import { KitForm } from "@/kits/components/KitForm";
import { useKit } from "@/kits/hooks/useKits";
import { goBack } from "@/ui/leaving";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function EditKitRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useKit(id)}>
      {({ kit, inUse }) => <KitForm start={kit} id={id} inUse={inUse} onSaved={goBack} />}
    </Loaded>
  );
}
