import { Shelf } from "@/bottles/components/Shelf";
import type { ReactNode } from "react";

export default function ShelfRoute(): ReactNode {
  return <Shelf />;
}
