import { ALKALINITY_UNITS } from "@/measures/units";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { proxy, snapshot } from "valtio";
import { z } from "zod";

const KEY = "settings";

export const LOT_WINDOWS = [1, 2, 3, 4, 5] as const;

/** The part that travels in a backup. A damaged value falls back to its default. */
export const portableSettings = z.object({
  unitPrefs: z.object({ alkalinity: z.enum(ALKALINITY_UNITS) }).catch({ alkalinity: "dKH" }),
  lotWindowN: z.literal(LOT_WINDOWS).catch(3),
});

const storedSettings = portableSettings.extend({
  crashReportsOptIn: z.boolean().catch(false),
  installId: z.string().catch(""),
});

export type Preferences = z.output<typeof storedSettings>;

export const preferencesState = proxy(storedSettings.parse({}));

export async function changePreferences(changes: Partial<Preferences>): Promise<void> {
  Object.assign(preferencesState, changes);
  await AsyncStorage.setItem(KEY, JSON.stringify(snapshot(preferencesState)));
}

export async function loadPreferences(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY)
    .then((text) => storedSettings.parse(JSON.parse(text ?? "{}")))
    .catch(() => storedSettings.parse({}));
  Object.assign(preferencesState, stored, { installId: stored.installId || randomUUID() });
}
