import { TankForm } from "@/tanks/components/TankForm";
import type { ReactNode } from "react";

export default function NewTankRoute(): ReactNode {
  return <TankForm />;
}
