import table from "@/assets/reference-kits.json";
import type { Kit } from "@/kits/kit";

export type Provenance = {
  /** How well the conversion is sourced. */
  conversion: string;
  /** The fields that are estimates. */
  estimated: string[];
  sources: string[];
  note?: string;
};

/** Read-only, and never copied into the database. An id keeps its conversion in every release. */
export const REFERENCE_KITS: readonly Kit[] = table.map(
  // A test checks the table against the kit rules, so start-up need not.
  ({ provenance, ...kit }) =>
    ({ colourSteps: null, ...kit, isBuiltIn: true, revision: 1, updatedAt: 0 }) as Kit,
);

export function provenanceOf(kitId: string): Provenance | undefined {
  return table.find((kit) => kit.id === kitId)?.provenance;
}
