import { RECORD_KINDS, RECORD_NOUNS, type RecordKind } from "@/backup/format";
import type { PendingImport } from "@/backup/importBackup";
import { counted } from "@/measures/numbers";
import { Across, Panel } from "@/ui/layout";
import { Pill } from "@/ui/Pill";
import { Aside, Txt } from "@/ui/Txt";
import type { ReactNode } from "react";

type Props = { pending: PendingImport; onMerge: () => void; onCancel: () => void };

function listed(countOf: (kind: RecordKind) => number, photos: number = 0): string {
  const parts = RECORD_KINDS.filter((kind) => countOf(kind) > 0).map((kind) =>
    counted(countOf(kind), RECORD_NOUNS[kind]),
  );
  return [...parts, ...(photos ? [counted(photos, "photo")] : [])].join(", ") || "nothing";
}

export function ImportPreview({ pending, onMerge, onCancel }: Props): ReactNode {
  const { merge, photos, backup, takesSettings } = pending;
  const { added, writes, rederived } = merge;
  return (
    <Panel gap={8} aria-live="polite">
      <Txt role="heading" aria-level={2} size="title">
        Check before merging
      </Txt>
      <Txt>{`Adds ${listed((kind) => added[kind], photos.length)}.`}</Txt>
      <Txt>{`Updates ${listed((kind) => writes[kind].length - added[kind])}.`}</Txt>
      {rederived > 0 && (
        <Txt
          bold
        >{`${counted(rederived, "reading")} will be re-derived by a newer conversion in the file.`}</Txt>
      )}
      {backup.part && (
        <Txt>{`This is part ${backup.part.number} of ${backup.part.of}. Import the others too, in any order.`}</Txt>
      )}
      {takesSettings && <Aside>The file’s unit and lot window will be used.</Aside>}
      <Aside>Nothing is removed. Records deleted since this backup was made come back.</Aside>
      <Across>
        <Pill grow look="soft" label="Cancel" onPress={onCancel} />
        <Pill grow label="Merge" onPress={onMerge} />
      </Across>
    </Panel>
  );
}
