import type { LogSetup } from "@/readings/logChoices";
import { Prompt } from "@/ui/Prompt";
import { router } from "expo-router";
import type { ReactNode } from "react";

/** Stands in for the count when no bottle can take the reading. */
export function NoReagent({ setup }: { setup: LogSetup }): ReactNode {
  const retest = setup.reagents.length > 0;
  return (
    <Prompt
      glyph="flask-outline"
      title={retest ? "A retest needs another bottle" : "No bottle for this parameter"}
      message={
        retest
          ? "The same bottle would repeat the same error. Add a second bottle or another kit."
          : "Add the bottle you test with, and you will come back here."
      }
      action="Add a bottle"
      onPress={() => router.push({ pathname: "/bottles/new", params: { search: setup.parameter } })}
    />
  );
}
