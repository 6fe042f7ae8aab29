import { useKitHistory } from "@/corrections/hooks/useCorrections";
import { formatDifference } from "@/corrections/wording";
import { sameConversion } from "@/kits/conversion";
import type { Correction } from "@/kits/history";
import type { Kit } from "@/kits/kit";
import { formatConversion } from "@/kits/wording";
import { formatMoment, momentAt } from "@/measures/calendar";
import { counted } from "@/measures/numbers";
import { PagedGroup } from "@/ui/PagedGroup";
import { Row } from "@/ui/Row";
import { Aside } from "@/ui/Txt";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

type EntryProps = { kit: Kit; entry: Correction; history: Correction[] };

function WaysBack({ kit, entry, history }: EntryProps): ReactNode {
  const { id, kind, before, after, movedBottleIds } = entry;
  if (after.id !== kit.id) {
    const open = (): void => router.push({ pathname: "/kits/[id]", params: { id: after.id } });
    return <Row glyph="arrow-forward" title={`Open ${after.name}`} onPress={open} />;
  }
  if (kind === "move") {
    const params = { id: movedBottleIds[0] ?? "", to: before.id };
    const open = (): void => router.push({ pathname: "/bottles/[id]/move", params });
    return <Row glyph="arrow-undo-outline" title="Move back" onPress={open} />;
  }
  // An entry's result is the next one's start, unless a merge with another device overtook it.
  const overtaken = !history.some(
    (other) => other.after.id === kit.id && sameConversion(other.before, after),
  );
  return (["before", "after"] as const)
    .filter((side) => (side === "before" || overtaken) && !sameConversion(entry[side], kit))
    .map((side) => (
      <Row
        key={side}
        glyph="arrow-undo-outline"
        title={`Restore ${formatConversion(entry[side])}`}
        onPress={() =>
          router.push({ pathname: "/kits/[id]/correct", params: { id: kit.id, restore: id, side } })
        }
      />
    ));
}

export function KitHistory({ kit }: { kit: Kit }): ReactNode {
  const history = useKitHistory(kit.id).data ?? [];
  return (
    <PagedGroup title="Corrections" items={history} newest={10}>
      {(entry) => {
        const { before, after, movedBottleIds, reason } = entry;
        const moved = `${counted(movedBottleIds.length, "bottle")} moved from ${before.name} to ${after.name}`;
        return (
          <View key={entry.id}>
            <Row
              title={formatDifference(before, after)}
              detail={`${formatMoment(momentAt(entry.correctedAt))} · ${counted(entry.readingCount, "reading")}`}
            >
              {movedBottleIds.length > 0 && <Aside>{moved}</Aside>}
              {reason !== null && <Aside tone="ink">{reason}</Aside>}
            </Row>
            <WaysBack kit={kit} entry={entry} history={history} />
          </View>
        );
      }}
    </PagedGroup>
  );
}
