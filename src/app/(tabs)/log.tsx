import { LogTab } from "@/readings/components/LogTab";
import { useLogChoices } from "@/readings/hooks/useReadings";
import { Loaded } from "@/ui/Loaded";
import type { ReactNode } from "react";

export default function LogRoute(): ReactNode {
  return <Loaded query={useLogChoices()}>{(choices) => <LogTab choices={choices} />}</Loaded>;
}
