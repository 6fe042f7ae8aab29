import { TankList } from "@/tanks/components/TankList";
import type { ReactNode } from "react";

export default function TanksRoute(): ReactNode {
  return <TankList />;
}
