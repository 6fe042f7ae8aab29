import { NoBottlesYet } from "@/bottles/components/Shelf";
import { LogForm } from "@/readings/components/LogForm";
import { LogPickers } from "@/readings/components/LogPickers";
import { useLogWish, useTabPress } from "@/readings/hooks/useLogWish";
import { type LogChoices, setUpLog } from "@/readings/logChoices";
import { NoTanksYet } from "@/tanks/components/TankList";
import { Page } from "@/ui/Page";
import { Prompt } from "@/ui/Prompt";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function LogTab({ choices }: { choices: LogChoices }): ReactNode {
  const [wish, setWish] = useLogWish();
  const setup = setUpLog(choices, wish);
  // With a bottle chosen the form decides, since it knows whether a reading is half entered.
  useTabPress(() => !setup?.reagent && setWish({ tank: wish.tank }));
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
      <LogForm setup={setup} reagent={setup.reagent} onWish={setWish}>
        {pickers}
      </LogForm>
    );
  }
  const retest = setup.reagents.length > 0;
  return (
    <Page>
      {pickers}
      <Prompt
        glyph="flask-outline"
        title={retest ? "A retest needs another bottle" : "No bottle for this parameter"}
        message={
          retest
            ? "The same bottle would repeat the same error. Add a second bottle or another kit."
            : "Add the bottle you test with, and you will come back here."
        }
        action="Add a bottle"
        onPress={() =>
          router.push({ pathname: "/bottles/new", params: { search: setup.parameter } })
        }
      />
    </Page>
  );
}
