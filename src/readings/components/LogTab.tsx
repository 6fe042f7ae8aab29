import { NoBottlesYet } from "@/bottles/components/Shelf";
import { LogForm } from "@/readings/components/LogForm";
import { LogPickers } from "@/readings/components/LogPickers";
import { NoReagent } from "@/readings/components/NoReagent";
import { useEntry } from "@/readings/hooks/useEntry";
import { useLogWish, useTabPress } from "@/readings/hooks/useLogWish";
import { type LogChoices, setUpLog } from "@/readings/logChoices";
import { NoTanksYet } from "@/tanks/components/TankList";
import { Page } from "@/ui/Page";
import type { ReactNode } from "react";

export function LogTab({ choices }: { choices: LogChoices }): ReactNode {
  const [wish, setWish] = useLogWish();
  const setup = setUpLog(choices, wish);
  const entry = useEntry(setup?.reagent?.kit);
  useTabPress(() => {
    if (entry.begun) return;
    setWish({ tank: setup?.tank.id });
    entry.clear();
  });

  if (!setup) return <NoTanksYet />;
  if (choices.reagents.length === 0 && !wish.parameter) return <NoBottlesYet />;

  const pickers = (
    <LogPickers
      choices={choices}
      setup={setup}
      onWish={(changes) => setWish({ ...wish, ...changes })}
    />
  );
  if (setup.reagent) {
    return (
      <LogForm setup={setup} reagent={setup.reagent} entry={entry} onWish={setWish}>
        {pickers}
      </LogForm>
    );
  }
  return (
    <Page>
      {pickers}
      <NoReagent setup={setup} />
    </Page>
  );
}
