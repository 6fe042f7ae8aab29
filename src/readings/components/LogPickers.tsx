import { PARAMETERS, parameterName } from "@/measures/parameters";
import { type LogChoices, type LogSetup, type LogWish, roundOf } from "@/readings/logChoices";
import { Columns } from "@/ui/Columns";
import { Pile } from "@/ui/layout";
import { Picker } from "@/ui/Picker";
import type { ReactNode } from "react";

/** A longer tank name gets a line to itself. */
const LONGEST_BESIDE = 20;

type Props = { choices: LogChoices; setup: LogSetup; onWish: (changes: LogWish) => void };

export function LogPickers({ choices, setup, onWish }: Props): ReactNode {
  const round = roundOf(choices);
  const parameters = [...round, ...PARAMETERS.filter((parameter) => !round.includes(parameter))];
  return (
    <Pile>
      <Columns least={setup.tank.name.length > LONGEST_BESIDE ? 280 : undefined}>
        <Picker
          label="Tank"
          options={choices.tanks.map(({ id, name }) => ({ value: id, label: name }))}
          value={setup.tank.id}
          onChange={(tank) => onWish({ tank })}
        />
        <Picker
          label="Parameter"
          options={parameters.map((value) => ({ value, label: parameterName(value) }))}
          value={setup.parameter}
          onChange={(parameter) => onWish({ parameter, besides: undefined })}
        />
      </Columns>
      {setup.reagent && (
        <Picker
          label="Bottle"
          options={setup.reagents.map(({ bottle, kit }) => ({
            value: bottle.id,
            label: `${kit.name}, lot ${bottle.lot}`,
          }))}
          value={setup.reagent.bottle.id}
          onChange={(bottle) => onWish({ bottle })}
        />
      )}
    </Pile>
  );
}
