import { type CrashReport, crashReportSchema, outlineError } from "@/crashes/report";
import { changePreferences, preferencesState } from "@/settings/preferences";
import { createQueue } from "@/storage/queue";
import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";

const KEY = "crash-reports";
const MOST_QUEUED = 20;

const inTurn = createQueue();

/** Set when the app is built. There is none by default. */
export function crashEndpoint(): string | undefined {
  return process.env.EXPO_PUBLIC_CRASH_ENDPOINT || undefined;
}

function readQueued(): Promise<CrashReport[]> {
  return AsyncStorage.getItem(KEY)
    .then((text) => crashReportSchema.array().parse(JSON.parse(text ?? "[]")))
    .catch(() => []);
}

/** Never fails, and records nothing unless the keeper has opted in. */
export function recordCrash(error: unknown): Promise<void> {
  return inTurn(async () => {
    if (!preferencesState.crashReportsOptIn) return;
    const report: CrashReport = {
      installId: preferencesState.installId,
      at: new Date().toISOString(),
      appVersion: Constants.expoConfig?.version ?? "",
      platform: Platform.OS,
      ...outlineError(error),
    };
    await AsyncStorage.setItem(
      KEY,
      JSON.stringify([...(await readQueued()), report].slice(-MOST_QUEUED)),
    );
  }).catch(() => undefined);
}

/** Sends the queue once. Reports that fail to send are dropped. */
export async function sendCrashes(endpoint: string | undefined): Promise<void> {
  if (!endpoint) return;
  try {
    const reports = await inTurn(async () => {
      const queued = await readQueued();
      await AsyncStorage.removeItem(KEY);
      return queued;
    });
    if (reports.length === 0 || !preferencesState.crashReportsOptIn) return;
    const headers = { "Content-Type": "application/json" };
    await fetch(endpoint, { method: "POST", headers, body: JSON.stringify({ reports }) });
  } catch {
    // A keeper is never bothered with a report's fate.
  }
}

export async function allowCrashReports(allowed: boolean): Promise<void> {
  await Promise.all([
    changePreferences({ crashReportsOptIn: allowed }),
    allowed || inTurn(() => AsyncStorage.removeItem(KEY)),
  ]);
}
