import type { Basis } from "@/corrections/basis";
import { PreviewPage } from "@/corrections/components/PreviewPage";
import { canTakeBottlesOf, proposeMove } from "@/corrections/proposal";
import { scopeOf } from "@/corrections/scope";
import { KitSearch } from "@/kits/components/KitSearch";
import { workedExample } from "@/kits/wording";
import { useLotWindow } from "@/settings/usePreferences";
import { Group } from "@/ui/Group";
import { Page } from "@/ui/Page";
import { Row } from "@/ui/Row";
import { Txt } from "@/ui/Txt";
import { type ReactNode, useMemo, useState } from "react";

type Props = {
  basis: Basis;
  refresh: () => Promise<unknown>;
  bottleId: string;
  initialKitId?: string;
};

/** Files a bottle, and so its readings, under another kit. */
export function MoveForm({ basis, refresh, bottleId, initialKitId }: Props): ReactNode {
  const { kit, kits } = basis;
  const [kitId, setKitId] = useState(initialKitId);
  const destination = kits.get(kitId ?? "");
  const windowN = useLotWindow();
  const verdict = useMemo(
    () => destination && proposeMove(scopeOf(basis, [bottleId], windowN, destination)),
    [basis, bottleId, windowN, destination],
  );
  const lot = basis.bottles.find(({ id }) => id === bottleId)?.lot;

  if (!destination || !verdict) {
    return (
      <Page>
        <Txt>{`Lot ${lot} is filed under ${kit.name}. Which kit is it really?`}</Txt>
        <KitSearch
          kits={[...kits.values()].filter((other) => canTakeBottlesOf(kit, other))}
          onPick={({ id }) => setKitId(id)}
        />
      </Page>
    );
  }
  return (
    <PreviewPage kit={kit} verdict={verdict} dirty={false} refresh={refresh}>
      <Group title={`Lot ${lot}`}>
        <Row title={`From ${kit.name}`} detail={workedExample(kit)} />
        <Row title={`To ${destination.name}`} detail={workedExample(destination)} />
        <Row
          glyph="swap-horizontal"
          title="Choose another kit"
          onPress={() => setKitId(undefined)}
        />
      </Group>
    </PreviewPage>
  );
}
