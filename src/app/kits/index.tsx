import { KitCatalogue } from "@/kits/components/KitCatalogue";
import type { ReactNode } from "react";

export default function CatalogueRoute(): ReactNode {
  return <KitCatalogue />;
}
