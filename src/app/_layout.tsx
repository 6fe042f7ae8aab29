import { crashEndpoint, sendCrashes } from "@/crashes/crashQueue";
import { watchCrashes } from "@/crashes/watchCrashes";
import { sweepPhotos } from "@/photos/photoStore";
import { loadPreferences } from "@/settings/preferences";
import type { Logbook } from "@/storage/logbook";
import { LogbookProvider } from "@/storage/LogbookProvider";
import { openLogbook } from "@/storage/openLogbook";
import { QuestionOutlet } from "@/ui/ask";
import { Chrome, sheetTitled } from "@/ui/chrome";
import { StartUp } from "@/ui/StartUp";
import { Toasts } from "@/ui/toasts";
import { Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";

export { Recovery as ErrorBoundary } from "@/crashes/components/Recovery";

/** A screen opened by a link has the tabs to go back to. */
export const unstable_settings = { anchor: "(tabs)" };

async function start(): Promise<Logbook> {
  const [log] = await Promise.all([openLogbook(), loadPreferences()]);
  void sweepPhotos(log);
  void sendCrashes(crashEndpoint());
  return log;
}

function Screens(): ReactNode {
  return (
    <Stack screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: "minimal" }}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Reef Test Log" }} />
      <Stack.Screen name="tanks/new" options={sheetTitled("New tank")} />
      <Stack.Screen name="tanks/[id]/index" options={{ title: "" }} />
      <Stack.Screen name="tanks/[id]/edit" options={sheetTitled("Edit tank")} />
      <Stack.Screen
        name="tanks/[id]/[parameter]"
        // From iOS 26 a swipe anywhere goes back, which would fight the scrub handle.
        options={{ title: "", fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="readings/[id]/index" options={{ title: "Reading" }} />
      <Stack.Screen name="readings/[id]/edit" options={sheetTitled("Edit reading")} />
      <Stack.Screen name="bottles/new" options={sheetTitled("Add bottle")} />
      <Stack.Screen name="bottles/[id]/index" options={{ title: "Bottle" }} />
      <Stack.Screen name="bottles/[id]/edit" options={sheetTitled("Edit bottle")} />
      <Stack.Screen name="bottles/[id]/move" options={sheetTitled("Move bottle")} />
      <Stack.Screen name="kits/index" options={{ title: "Kit catalogue" }} />
      <Stack.Screen name="kits/new" options={sheetTitled("Custom kit")} />
      <Stack.Screen name="kits/[id]/index" options={{ title: "Kit" }} />
      <Stack.Screen name="kits/[id]/edit" options={sheetTitled("Edit kit")} />
      <Stack.Screen name="kits/[id]/correct" options={sheetTitled("Correct conversion")} />
      <Stack.Screen name="+not-found" options={{ title: "Not found" }} />
    </Stack>
  );
}

export default function AppRoot(): ReactNode {
  useEffect(watchCrashes, []);
  return (
    <Chrome>
      <StartUp start={start}>
        {(log) => (
          <LogbookProvider log={log}>
            <Toasts>
              <Screens />
              <QuestionOutlet />
            </Toasts>
          </LogbookProvider>
        )}
      </StartUp>
    </Chrome>
  );
}
