import type { Reagent } from "@/bottles/bottle";
import { deleteBottle, restoreBottle } from "@/bottles/bottleStore";
import { BottleRow } from "@/bottles/components/BottleRow";
import { askToRetire, openNextLot } from "@/bottles/retiring";
import { CorrectRow } from "@/kits/components/CorrectRow";
import { workedExample } from "@/kits/wording";
import { dayOf, formatDay, momentAt } from "@/measures/calendar";
import { useLogAction } from "@/storage/useLogAction";
import { askToDelete } from "@/ui/askToDelete";
import { Callout } from "@/ui/Callout";
import { Group } from "@/ui/Group";
import { goBack } from "@/ui/leaving";
import { Page } from "@/ui/Page";
import { Fact, Row } from "@/ui/Row";
import { router } from "expo-router";
import type { ReactNode } from "react";

type Props = { reagent: Reagent; hasReadings: boolean };

export function BottlePage({ reagent, hasReadings }: Props): ReactNode {
  const { bottle, kit } = reagent;
  const { run, failure } = useLogAction();
  const params = { id: bottle.id };
  const { retiredAt } = bottle;

  async function remove(): Promise<void> {
    if (await askToDelete(`lot ${bottle.lot}`, "No reading uses this bottle.")) {
      await run((log) => deleteBottle(log, bottle.id).then(goBack));
    }
  }

  return (
    <Page>
      <Group>
        <BottleRow reagent={reagent} />
        {retiredAt !== null && <Fact label="Retired">{formatDay(dayOf(momentAt(retiredAt)))}</Fact>}
      </Group>
      <Callout kind="problem">{failure}</Callout>
      <Group
        footnote={
          hasReadings ? "A bottle with readings cannot be deleted, only retired." : undefined
        }
      >
        <Row
          glyph="create-outline"
          title="Edit bottle"
          onPress={() => router.push({ pathname: "/bottles/[id]/edit", params })}
        />
        {retiredAt === null && (
          <Row glyph="archive-outline" title="Retire" onPress={() => askToRetire(reagent, run)} />
        )}
        {retiredAt !== null && (
          <Row glyph="add" title="Add next lot" onPress={() => openNextLot(bottle)} />
        )}
        {retiredAt !== null && (
          <Row
            glyph="arrow-undo-outline"
            title="Restore"
            onPress={() => run((log) => restoreBottle(log, bottle.id))}
          />
        )}
        {!hasReadings && (
          <Row glyph="trash-outline" tone="danger" title="Delete bottle" onPress={remove} />
        )}
      </Group>
      <Group title="Kit">
        <Row
          title={kit.name}
          detail={workedExample(kit)}
          onPress={() => router.push({ pathname: "/kits/[id]", params: { id: kit.id } })}
        />
        <CorrectRow id={kit.id} bottle={bottle.id} />
        <Row
          glyph="swap-horizontal"
          title="Move to another kit"
          onPress={() => router.push({ pathname: "/bottles/[id]/move", params })}
        />
      </Group>
    </Page>
  );
}
