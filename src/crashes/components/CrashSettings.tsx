import { allowCrashReports, crashEndpoint } from "@/crashes/crashQueue";
import { preferencesState } from "@/settings/preferences";
import { useLogAction } from "@/storage/useLogAction";
import { Callout } from "@/ui/Callout";
import { Group } from "@/ui/Group";
import { Panel } from "@/ui/layout";
import { usePalette } from "@/ui/palette";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { StyleSheet, Switch } from "react-native";
import { useSnapshot } from "valtio";

export function CrashSettings(): ReactNode {
  const palette = usePalette();
  const { crashReportsOptIn } = useSnapshot(preferencesState);
  const { run, failure } = useLogAction();
  const fate = crashEndpoint()
    ? "Reports are sent to the developers."
    : "This build keeps them on the device.";
  return (
    <>
      <Group
        title="Privacy"
        footnote={`A report holds no tank names, notes, lots or readings. ${fate}`}
      >
        <Panel style={styles.line}>
          <Txt>Crash reports</Txt>
          <Switch
            aria-label="Crash reports"
            value={crashReportsOptIn}
            trackColor={{ false: palette.outline, true: palette.accent }}
            onValueChange={(allowed) => run(() => allowCrashReports(allowed))}
          />
        </Panel>
      </Group>
      <Callout kind="problem">{failure}</Callout>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
