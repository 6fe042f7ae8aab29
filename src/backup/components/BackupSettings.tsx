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
  { kind: "zip", title: "Export zip" },
  { kind: "json", title: "Export JSON" },
  { kind: "csv", title: "Export CSV" },
] as const;

/** Gives way to progress and results, which belong right under the rows. */
const GUIDE =
  "A zip holds everything, and JSON all but photos. CSV is for spreadsheets and cannot be imported.";

export function BackupSettings(): ReactNode {
  const transfer = useTransfer();
  const { busy, progress, pending, outcome } = transfer;
  return (
    <>
      <Group
        title="Backup"
        footnote={progress || pending || outcome || transfer.failure ? undefined : GUIDE}
      >
        {EXPORTS.map(({ kind, title }) => (
          <Row
            key={kind}
            title={title}
            glyph="share-outline"
            disabled={busy}
            onPress={() => transfer.exportAs(kind)}
          />
        ))}
        <Row
          title="Import"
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
