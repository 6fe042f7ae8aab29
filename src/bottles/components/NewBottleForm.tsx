import { type BottleLabel, carriesEstimate, startingEstimate } from "@/bottles/bottle";
import { bottleDraftSchema } from "@/bottles/bottleDraft";
import { addBottle } from "@/bottles/bottleStore";
import { BottleFields } from "@/bottles/components/BottleFields";
import { usePredecessor } from "@/bottles/hooks/useBottles";
import { KitSearch } from "@/kits/components/KitSearch";
import type { Kits } from "@/kits/kitStore";
import { workedExample } from "@/kits/wording";
import { today } from "@/measures/calendar";
import { useLogAction } from "@/storage/useLogAction";
import { FormPage } from "@/ui/FormPage";
import { Group } from "@/ui/Group";
import { useLeaveGuard } from "@/ui/leaving";
import { Page } from "@/ui/Page";
import { Pill } from "@/ui/Pill";
import { Row } from "@/ui/Row";
import { useDraft } from "@/ui/useDraft";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

const schema = bottleDraftSchema();

type Props = {
  kits: Kits;
  kitId?: string;
  onKit: (kitId: string | undefined) => void;
  /** The retired bottle that this one follows. */
  after?: string;
  search?: string;
};

function makeKit(from?: string): void {
  router.push({ pathname: "/kits/new", params: { from, for: "bottle" } });
}

export function NewBottleForm({ kits, kitId, onKit, after, search }: Props): ReactNode {
  const kit = kits.get(kitId ?? "");
  const retired = usePredecessor(kit?.id, after);
  const predecessor = retired.data ?? undefined;
  const draft = useDraft({ lot: "", openedOn: today(), expiresOn: "", testsEstimated: "" }, schema);
  const leave = useLeaveGuard(Boolean(draft.values.lot || draft.values.expiresOn));
  const { run, failure } = useLogAction();

  const [estimatedFor, setEstimatedFor] = useState<string>();
  if (kit && kit.id !== estimatedFor && !retired.isPending) {
    setEstimatedFor(kit.id);
    draft.set({ testsEstimated: String(startingEstimate(kit, predecessor)) });
  }

  if (!kit) {
    return (
      <Page footer={<Pill label="My kit isn't listed" look="soft" onPress={() => makeKit()} />}>
        <KitSearch
          kits={[...kits.values()]}
          initialSearch={search}
          onPick={({ id }) => onKit(id)}
        />
      </Page>
    );
  }
  if (estimatedFor === undefined) return null;

  const save = (label: BottleLabel): Promise<void> =>
    run(
      (log) =>
        addBottle(log, {
          ...label,
          kitTypeId: kit.id,
          carriedFromBottleId: predecessor?.id ?? null,
        }),
      () => leave(),
    );

  return (
    <FormPage onSave={() => draft.submit(save)} failure={failure} invalid={draft.invalid}>
      <Group>
        <Row title={kit.name} detail={workedExample(kit)} />
        <Row
          glyph="document-text-outline"
          title="My leaflet differs"
          onPress={() => makeKit(kit.id)}
        />
        <Row glyph="swap-horizontal" title="Choose another kit" onPress={() => onKit(undefined)} />
      </Group>
      <BottleFields
        draft={draft}
        estimateHint={
          carriesEstimate(predecessor)
            ? `Lot ${predecessor.lot} lasted ${predecessor.testsUsed} tests.`
            : undefined
        }
      />
    </FormPage>
  );
}
