import { NothingHere } from "@/ui/Loaded";
import type { ReactNode } from "react";

export default function UnknownRoute(): ReactNode {
  return <NothingHere />;
}
