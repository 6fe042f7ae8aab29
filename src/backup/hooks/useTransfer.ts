import { chooseDestination } from "@/backup/destination";
import { type ExportKind, exportLog } from "@/backup/exportLog";
import { type PendingImport, commitImport, previewImport } from "@/backup/importBackup";
import { withPickedFile } from "@/backup/pickFile";
import type { Report } from "@/backup/progress";
import { counted } from "@/measures/numbers";
import type { Logbook } from "@/storage/logbook";
import { useLogAction } from "@/storage/useLogAction";
import { useState } from "react";

type Outcome = { title: string; message: string };

export type Transfer = {
  busy: boolean;
  failure: string | null;
  progress: { step: string; fraction: number } | null;
  pending: PendingImport | null;
  outcome: Outcome | null;
  exportAs(kind: ExportKind): void;
  chooseFile(): void;
  merge(pending: PendingImport): void;
  cancel(): void;
};

const IMPORTED: Outcome = {
  title: "Import complete",
  message: "The file has been merged into your log.",
};

export function useTransfer(): Transfer {
  const { run, failure } = useLogAction();
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState<Transfer["progress"]>(null);
  const [pending, setPending] = useState<PendingImport | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  // In twentieths, so that a long job does not spend its time drawing.
  const report: Report = (step, exact) => {
    const fraction = Math.floor(exact * 20) / 20;
    setProgress((old) =>
      old?.step === step && old.fraction === fraction ? old : { step, fraction },
    );
  };

  function start(task: (log: Logbook) => Promise<Outcome | null>): void {
    void run((log) => {
      setBusy(true);
      setOutcome(null);
      return task(log).finally(() => {
        setBusy(false);
        setProgress(null);
      });
    }, setOutcome);
  }

  return {
    busy,
    failure,
    progress,
    pending,
    outcome,
    exportAs: (kind) =>
      start(async (log) => {
        const destination = await chooseDestination();
        if (!destination) return null;
        report("Reading your log", 0);
        const { names, missingPhotos } = await exportLog(log, kind, destination.put, report);
        const missing = missingPhotos
          ? [`Left out: ${counted(missingPhotos, "photo")} missing from this device.`]
          : [];
        const lines = destination.outcome ? [...names, ...missing] : missing;
        return lines.length > 0
          ? { title: destination.outcome ?? "Export", message: lines.join("\n") }
          : null;
      }),
    chooseFile: () =>
      start(async (log) => {
        setPending(null);
        setPending(await withPickedFile((file) => previewImport(log, file, report)));
        return null;
      }),
    merge: (checked) =>
      start(async (log) => {
        report("Merging", 0);
        await commitImport(log, checked, report);
        setPending(null);
        return IMPORTED;
      }),
    cancel: () => setPending(null),
  };
}
