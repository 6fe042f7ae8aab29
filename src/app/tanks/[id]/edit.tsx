import { TankForm } from "@/tanks/components/TankForm";
import { useTank } from "@/tanks/hooks/useTanks";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function EditTankRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Loaded query={useTank(id)}>{(tank) => <TankForm tank={tank} />}</Loaded>;
}
