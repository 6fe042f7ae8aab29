import type { Reagent } from "@/bottles/bottle";
import { BottleRow } from "@/bottles/components/BottleRow";
import { useShelf } from "@/bottles/hooks/useBottles";
import { Group } from "@/ui/Group";
import { Loaded } from "@/ui/Loaded";
import { Page } from "@/ui/Page";
import { PageWithAdd } from "@/ui/PageWithAdd";
import { Prompt } from "@/ui/Prompt";
import { Row } from "@/ui/Row";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

const RETIRED_PAGE = 20;

function openNewBottle(): void {
  router.push("/bottles/new");
}

function shelfRow(reagent: Reagent): ReactNode {
  const { id } = reagent.bottle;
  const open = (): void => router.push({ pathname: "/bottles/[id]", params: { id } });
  return <BottleRow key={id} reagent={reagent} onPress={open} />;
}

export function NoBottlesYet(): ReactNode {
  return (
    <Page>
      <Prompt
        glyph="flask-outline"
        title="No bottle open"
        message="Add the reagent bottle you test with, so that each reading can be traced to its lot."
        action="Add a bottle"
        onPress={openNewBottle}
      />
    </Page>
  );
}

export function Shelf(): ReactNode {
  const [shown, setShown] = useState(RETIRED_PAGE);
  return (
    <Loaded query={useShelf(shown)}>
      {({ active, retired, moreRetired }) =>
        active.length + retired.length === 0 ? (
          <NoBottlesYet />
        ) : (
          <PageWithAdd label="Add a bottle" onAdd={openNewBottle}>
            <Group title="Active">{active.map(shelfRow)}</Group>
            <Group title="Retired">
              {retired.map(shelfRow)}
              {moreRetired && (
                <Row glyph="chevron-down" title="Show more" onPress={() => setShown(shown * 3)} />
              )}
            </Group>
          </PageWithAdd>
        )
      }
    </Loaded>
  );
}
