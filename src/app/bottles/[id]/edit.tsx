import { EditBottleForm } from "@/bottles/components/EditBottleForm";
import { useReagent } from "@/bottles/hooks/useBottles";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function EditBottleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useReagent(id)}>{({ bottle }) => <EditBottleForm bottle={bottle} />}</Loaded>
  );
}
