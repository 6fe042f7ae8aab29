import type { Bottle } from "@/bottles/bottle";
import { formatDay } from "@/measures/calendar";
import { Pile } from "@/ui/layout";
import { PagedGroup } from "@/ui/PagedGroup";
import { Row } from "@/ui/Row";
import { Segments } from "@/ui/Segments";
import { Aside } from "@/ui/Txt";
import type { ReactNode } from "react";

export type ChosenBottles = readonly string[] | "all";

const QUESTION = "Which bottles were converted wrongly?";

type Props = {
  /** Newest first. */
  bottles: Bottle[];
  chosen: ChosenBottles;
  onChoose: (chosen: ChosenBottles) => void;
  /** The bottle that the keeper came from. */
  suggested?: string;
};

export function BottleChoice({ bottles, chosen, onChoose, suggested }: Props): ReactNode {
  if (bottles.length < 2) return null;
  const start = bottles.filter(({ id }) => id === suggested);
  const oldestFirst = [...start, ...bottles.filter(({ id }) => id !== suggested)].reverse();
  return (
    <>
      <Pile gap={6}>
        <Aside bold>{QUESTION}</Aside>
        <Segments
          label={QUESTION}
          options={["All bottles", "Only some"]}
          value={chosen === "all" ? "All bottles" : "Only some"}
          onChange={(answer) =>
            onChoose(answer === "All bottles" ? "all" : start.map(({ id }) => id))
          }
        />
      </Pile>
      {chosen !== "all" && (
        <PagedGroup title="Bottles to correct" items={oldestFirst} newest={8}>
          {({ id, lot, openedOn }) => {
            const on = chosen.includes(id);
            return (
              <Row
                key={id}
                checked={on}
                title={`Lot ${lot}`}
                detail={`Opened ${formatDay(openedOn)}`}
                onPress={() =>
                  onChoose(on ? chosen.filter((other) => other !== id) : [...chosen, id])
                }
              />
            );
          }}
        </PagedGroup>
      )}
    </>
  );
}
