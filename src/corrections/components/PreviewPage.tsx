import { applyCorrection } from "@/corrections/applyCorrection";
import { LargeChange, PreviewDetails } from "@/corrections/components/PreviewDetails";
import type { Verdict } from "@/corrections/proposal";
import { reasonField } from "@/kits/history";
import type { Kit } from "@/kits/kit";
import { counted } from "@/measures/numbers";
import { useShownUnit } from "@/settings/usePreferences";
import { Refusal } from "@/storage/failures";
import { useLogAction } from "@/storage/useLogAction";
import { Callout } from "@/ui/Callout";
import { Field } from "@/ui/Field";
import { useLeaveGuard } from "@/ui/leaving";
import { Page } from "@/ui/Page";
import { Pill } from "@/ui/Pill";
import { announce } from "@/ui/toasts";
import { Txt } from "@/ui/Txt";
import { type ReactNode, useDeferredValue, useState } from "react";

const STALE =
  "Your log changed while this was open. The preview is up to date now, so check it again.";

type Props = {
  kit: Kit;
  /** Null while there is nothing to preview yet. */
  verdict: Verdict | null;
  dirty: boolean;
  initialReason?: string;
  /** Reads the log again. */
  refresh: () => Promise<unknown>;
  /** The fields that say what to change. */
  children: ReactNode;
};

/** Every change to what stored counts mean goes through this page. */
export function PreviewPage({
  kit,
  verdict,
  dirty,
  initialReason = "",
  refresh,
  children,
}: Props): ReactNode {
  const unit = useShownUnit(kit.parameter);
  const [typedReason, setTypedReason] = useState(initialReason);
  const reason = reasonField.safeParse(typedReason);
  const leave = useLeaveGuard(dirty || typedReason !== initialReason);
  const { run, failure } = useLogAction();
  const proposal = verdict?.proposal;
  // The charts may trail a keystroke. The footer, which is what gets applied, never does.
  const settled = useDeferredValue(proposal);

  function apply(): void {
    if (!proposal || !reason.success) return;
    void run(
      async (log) => {
        if ((await applyCorrection(log, proposal, reason.data)) === "applied") return;
        await refresh();
        throw new Refusal(STALE);
      },
      () => {
        leave();
        announce(`${counted(proposal.readingCount, "reading")} re-derived`);
      },
    );
  }

  return (
    <Page
      footer={
        <>
          <Callout kind="problem">{failure ?? verdict?.problem}</Callout>
          {proposal && <LargeChange proposal={proposal} unit={unit} />}
          {proposal && (
            <Txt role="status" aria-live="polite" bold centred>
              {`${counted(proposal.readingCount, "reading")} will be re-derived`}
            </Txt>
          )}
          <Pill label="Re-derive" disabled={!proposal || !reason.success} onPress={apply} />
        </>
      }
    >
      {children}
      <Field
        label="Reason"
        placeholder="Optional"
        value={typedReason}
        onChange={setTypedReason}
        error={reason.error?.issues[0]?.message}
      />
      {proposal && <PreviewDetails proposal={settled ?? proposal} unit={unit} />}
    </Page>
  );
}
