import { ReadingPage } from "@/readings/components/ReadingPage";
import { TracePanel } from "@/trace/components/TracePanel";
import { useTrace } from "@/trace/hooks/useTrace";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function ReadingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTrace(id)}>
      {(traced) => (
        <ReadingPage found={traced.found}>
          <TracePanel {...traced} />
        </ReadingPage>
      )}
    </Loaded>
  );
}
