import type { Basis } from "@/corrections/basis";
import { BottleChoice, type ChosenBottles } from "@/corrections/components/BottleChoice";
import { PreviewPage } from "@/corrections/components/PreviewPage";
import { StandardFields } from "@/corrections/components/StandardFields";
import { conversionDraftSchema } from "@/corrections/correctionDraft";
import { proposeConversion } from "@/corrections/proposal";
import { scopeOf } from "@/corrections/scope";
import { ConversionFields } from "@/kits/components/ConversionFields";
import { sameConversion } from "@/kits/conversion";
import { typeConversion } from "@/kits/kitDraft";
import { formatConversion } from "@/kits/wording";
import { useLotWindow } from "@/settings/usePreferences";
import { Pile } from "@/ui/layout";
import { Aside, Txt } from "@/ui/Txt";
import { useDraft } from "@/ui/useDraft";
import { type ReactNode, useMemo, useState } from "react";

type Props = {
  basis: Basis;
  refresh: () => Promise<unknown>;
  /** The bottle that the keeper came from. */
  bottleId?: string;
  /** A correction of this kit, and which of its two conversions to start from. */
  restore?: { id: string; side: "before" | "after" };
};

export function CorrectionForm({ basis, refresh, bottleId, restore }: Props): ReactNode {
  const { kit } = basis;
  const entry = basis.history.find(({ id, after }) => id === restore?.id && after.id === kit.id);
  const earlier = restore && entry?.kind !== "move" ? entry?.[restore.side] : undefined;
  const draft = useDraft(typeConversion(earlier ?? kit), conversionDraftSchema, { live: true });
  const [chosen, setChosen] = useState<ChosenBottles>("all");
  const windowN = useLotWindow();

  const scope = useMemo(() => scopeOf(basis, chosen, windowN), [basis, chosen, windowN]);
  const { values, dirty } = draft;
  const verdict = useMemo(() => {
    // Untouched, a restored conversion is taken as stored rather than through its text.
    const conversion = earlier && !dirty ? earlier : conversionDraftSchema.safeParse(values).data;
    if (!conversion || !(dirty || earlier)) return null;
    return !earlier && sameConversion(kit, conversion)
      ? null
      : proposeConversion(scope, conversion, earlier);
  }, [scope, kit, earlier, values, dirty]);

  return (
    <PreviewPage
      kit={kit}
      verdict={verdict}
      dirty={dirty}
      initialReason={earlier && `Restored revision ${earlier.revision}`}
      refresh={refresh}
    >
      <Pile gap={2}>
        <Txt role="heading" aria-level={2} size="title">
          {kit.name}
        </Txt>
        <Aside>{`Now: ${formatConversion(kit)}. Change a figure to see what it would do.`}</Aside>
      </Pile>
      <ConversionFields draft={draft} unit={kit.unit} />
      <StandardFields kit={kit} onUse={(conversion) => draft.set(typeConversion(conversion))} />
      <BottleChoice
        bottles={basis.bottles}
        chosen={chosen}
        onChoose={setChosen}
        suggested={bottleId}
      />
    </PreviewPage>
  );
}
