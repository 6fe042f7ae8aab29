import type { Parameter } from "@/measures/parameters";
import { type Unit, unitsOf } from "@/measures/units";
import { preferencesState } from "@/settings/preferences";
import { useSnapshot } from "valtio";

/** The unit that a parameter is shown in. */
export function useShownUnit(parameter: Parameter): Unit {
  const { unitPrefs } = useSnapshot(preferencesState);
  return parameter === "alkalinity" ? unitPrefs.alkalinity : unitsOf(parameter)[0];
}

export function useLotWindow(): number {
  return useSnapshot(preferencesState).lotWindowN;
}
