import { ImportPreview } from "@/backup/components/ImportPreview";
import { useTransfer } from "@/backup/hooks/useTransfer";
import { Callout } from "@/ui/Callout";
import { Group } from "@/ui/Group";
import { Panel } from "@/ui/layout";
import { Meter } from "@/ui/Meter";
import { Row } from "@/ui/Row";
import { Aside } from "@/ui/Txt";
import type { ReactNode } from "react";

const EXPORTS = [
  { kind: "zip", title: "Export zip", detail: "Everything, with photos" },
  { kind: "json", title: "Export JSON", detail: "Everything but photos" },
  { kind: "csv", title: "Export CSV", detail: "For a spreadsheet; not a backup" },
] as const;

export function BackupSettings(): ReactNode {
  const transfer = useTransfer();
  const { busy, progress, pending, outcome } = transfer;
  return (
    <>
      <Group title="Backup">
        {EXPORTS.map(({ kind, ...words }) => (
          <Row
            key={kind}
            {...words}
            glyph="share-outline"
            disabled={busy}
            onPress={() => transfer.exportAs(kind)}
          />
        ))}
        <Row
          title="Import"
          detail="A JSON or zip export"
          glyph="download-outline"
          disabled={busy}
          onPress={transfer.chooseFile}
        />
      </Group>
      {progress && (
        <Panel gap={4}>
          <Aside>{`${progress.step}…`}</Aside>
          <Meter label={progress.step} fraction={progress.fraction} />
        </Panel>
      )}
      <Callout kind="problem">{transfer.failure}</Callout>
      <Callout title={outcome?.title}>{outcome?.message}</Callout>
      {pending && !busy && (
        <ImportPreview
          pending={pending}
          onMerge={() => transfer.merge(pending)}
          onCancel={transfer.cancel}
        />
      )}
    </>
  );
}
