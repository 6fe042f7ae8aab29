import { KitForm } from "@/kits/components/KitForm";
import { useKits } from "@/kits/hooks/useKits";
import { type Kit, nameWith } from "@/kits/kit";
import { Loaded } from "@/ui/Loaded";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function NewKitRoute(): ReactNode {
  const link = useLocalSearchParams<{ from?: string; for?: "bottle" }>();
  const onSaved = ({ id }: Kit): void =>
    link.for === "bottle"
      ? router.dismissTo({ pathname: "/bottles/new", params: { kit: id } })
      : router.replace({ pathname: "/kits/[id]", params: { id } });
  return (
    <Loaded query={useKits()}>
      {(kits) => {
        const original = kits.get(link.from ?? "");
        return (
          <KitForm
            start={original && { ...original, name: nameWith(original.name, "custom") }}
            onSaved={onSaved}
          />
        );
      }}
    </Loaded>
  );
}
