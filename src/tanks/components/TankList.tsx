import { dayOf, formatDay } from "@/measures/calendar";
import { formatFigure } from "@/measures/numbers";
import { useTanks } from "@/tanks/hooks/useTanks";
import { Group } from "@/ui/Group";
import { Loaded } from "@/ui/Loaded";
import { Page } from "@/ui/Page";
import { PageWithAdd } from "@/ui/PageWithAdd";
import { Prompt } from "@/ui/Prompt";
import { Row } from "@/ui/Row";
import { router } from "expo-router";
import type { ReactNode } from "react";

function addTank(): void {
  router.push("/tanks/new");
}

export function NoTanksYet(): ReactNode {
  return (
    <Page>
      <Prompt
        glyph="fish-outline"
        title="No tanks yet"
        message="Each test is logged as a raw count, against the tank and the reagent bottle that gave it."
        action="Add your first tank"
        onPress={addTank}
      />
    </Page>
  );
}

export function TankList(): ReactNode {
  return (
    <Loaded query={useTanks()}>
      {(tanks) =>
        tanks.length === 0 ? (
          <NoTanksYet />
        ) : (
          <PageWithAdd label="Add tank" onAdd={addTank}>
            <Group>
              {tanks.map(({ id, name, volumeL, lastReading }) => (
                <Row
                  key={id}
                  title={name}
                  value={volumeL === null ? undefined : `${formatFigure(volumeL)} L`}
                  detail={
                    lastReading
                      ? `Last reading ${formatDay(dayOf(lastReading))}`
                      : "No readings yet"
                  }
                  onPress={() => router.push({ pathname: "/tanks/[id]", params: { id } })}
                />
              ))}
            </Group>
          </PageWithAdd>
        )
      }
    </Loaded>
  );
}
