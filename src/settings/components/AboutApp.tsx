import { Group } from "@/ui/Group";
import { Fact } from "@/ui/Row";
import Constants from "expo-constants";
import type { ReactNode } from "react";

export function AboutApp(): ReactNode {
  return (
    <Group
      title="About"
      footnote="Your log is kept on this device, with no account or sync. The app gives no dosing advice. Check a kit's conversion against its leaflet."
    >
      <Fact label="Reef Test Log">{`Version ${Constants.expoConfig?.version}`}</Fact>
    </Group>
  );
}
