import { loadFonts } from "@/ui/fonts";
import { Page } from "@/ui/Page";
import { Prompt } from "@/ui/Prompt";
import { reloadAppAsync } from "expo";
import { hide } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";

/** Stands in for the whole app when it cannot go on. */
export function Halted({ title, message }: { title: string; message: string }): ReactNode {
  useEffect(hide, []);
  return (
    <Page>
      <Prompt
        glyph="alert-circle-outline"
        title={title}
        message={message}
        action="Try again"
        onPress={() => void reloadAppAsync()}
      />
    </Page>
  );
}

type Props<Started> = { start: () => Promise<Started>; children: (started: Started) => ReactNode };

/** Holds the splash screen until `start` and the fonts are done. */
export function StartUp<Started>({ start, children }: Props<Started>): ReactNode {
  const [outcome, setOutcome] = useState<PromiseSettledResult<Started>>();
  useEffect(() => {
    // Without its fonts the app still works.
    void Promise.allSettled([start(), loadFonts()]).then(([started]) => setOutcome(started));
  }, [start]);

  if (!outcome) return null;
  if (outcome.status === "fulfilled") return children(outcome.value);
  const { reason } = outcome;
  return (
    <Halted
      title="Your log did not open"
      message={reason instanceof Error ? reason.message : String(reason)}
    />
  );
}
