import { BackupSettings } from "@/backup/components/BackupSettings";
import { CrashSettings } from "@/crashes/components/CrashSettings";
import { AboutApp } from "@/settings/components/AboutApp";
import { DisplaySettings } from "@/settings/components/DisplaySettings";
import { Group } from "@/ui/Group";
import { Page } from "@/ui/Page";
import { Row } from "@/ui/Row";
import { router } from "expo-router";
import type { ReactNode } from "react";

export default function SettingsRoute(): ReactNode {
  return (
    <Page>
      <BackupSettings />
      <DisplaySettings />
      <Group>
        <Row title="Kit catalogue" onPress={() => router.push("/kits")} />
      </Group>
      <CrashSettings />
      <AboutApp />
    </Page>
  );
}
