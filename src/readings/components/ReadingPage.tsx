import { expiryTest } from "@/bottles/bottle";
import { CorrectRow } from "@/kits/components/CorrectRow";
import { formatCount, formatSum, formatValue } from "@/kits/wording";
import { formatDay, formatMoment } from "@/measures/calendar";
import { formatFigure } from "@/measures/numbers";
import { parameterName } from "@/measures/parameters";
import { PhotoCard } from "@/photos/components/PhotoCard";
import { type ReadingInFull, deleteReading } from "@/readings/readingStore";
import { rederivationOf } from "@/readings/rederived";
import { useShownUnit } from "@/settings/usePreferences";
import { useLogAction } from "@/storage/useLogAction";
import { askToDelete } from "@/ui/askToDelete";
import { Callout } from "@/ui/Callout";
import { Group } from "@/ui/Group";
import { HeaderActions } from "@/ui/header";
import { Pile } from "@/ui/layout";
import { goBack } from "@/ui/leaving";
import { Page } from "@/ui/Page";
import { Fact, Row } from "@/ui/Row";
import { Aside, Txt } from "@/ui/Txt";
import { router } from "expo-router";
import type { ReactNode } from "react";

type Props = { found: ReadingInFull; children: ReactNode };

export function ReadingPage({ found: { reading, tank, bottle, kit }, children }: Props): ReactNode {
  const unit = useShownUnit(kit.parameter);
  const { run, failure } = useLogAction();
  const { id, rawCount } = reading;
  const rederived = rederivationOf(reading, kit, unit);

  async function remove(): Promise<void> {
    const lost = reading.photoPath ? "The reading and its photo" : "The reading";
    if (await askToDelete("this reading", `${lost} will be gone for good.`)) {
      await run((log) => deleteReading(log, id).then(goBack));
    }
  }

  return (
    <Page>
      <HeaderActions
        noun="reading"
        onEdit={() => router.push({ pathname: "/readings/[id]/edit", params: { id } })}
        onDelete={remove}
      />
      <Callout kind="problem">{failure}</Callout>
      <Pile gap={2}>
        <Aside centred>{`${parameterName(kit.parameter)} · ${tank.name}`}</Aside>
        <Txt size="hero" centred>
          {formatValue(kit, rawCount, unit)}
        </Txt>
        <Aside centred>
          {[formatSum(kit, rawCount, unit), rederived?.loggedAs].filter(Boolean).join("; ")}
        </Aside>
        {rederived && (
          <Aside centred bold tone="accent">
            {rederived.note}
          </Aside>
        )}
        <Aside centred>{formatMoment(reading)}</Aside>
      </Pile>
      {expiryTest(bottle)(reading) && <Callout kind="expiry">Read with an expired bottle.</Callout>}
      {children}
      {reading.photoPath !== null && <PhotoCard name={reading.photoPath} />}
      <Group title="Reading">
        <Fact label="Count">{formatCount(kit, rawCount)}</Fact>
        {!kit.colourSteps && <Fact label="Factor">{formatFigure(kit.factorPerStep)}</Fact>}
        {!kit.colourSteps && kit.offset !== 0 && (
          <Fact label="Offset">{formatFigure(kit.offset)}</Fact>
        )}
        {reading.note !== null && <Fact label="Note">{reading.note}</Fact>}
        <CorrectRow id={kit.id} bottle={bottle.id} />
      </Group>
      <Group title="Bottle">
        <Row
          title={kit.name}
          value={`Lot ${bottle.lot}`}
          onPress={() => router.push({ pathname: "/bottles/[id]", params: { id: bottle.id } })}
        />
        <Fact label="Opened">{formatDay(bottle.openedOn)}</Fact>
        <Fact label="Expiry">{formatDay(bottle.expiresOn)}</Fact>
      </Group>
    </Page>
  );
}
