import type { Reagent } from "@/bottles/bottle";
import { formatValue } from "@/kits/wording";
import { parameterName } from "@/measures/parameters";
import { CountFields } from "@/readings/components/EntryFields";
import { LogExtras } from "@/readings/components/LogExtras";
import type { CheckedEntry } from "@/readings/entryDraft";
import type { PendingEntry } from "@/readings/hooks/useEntry";
import type { LogSetup, LogWish } from "@/readings/logChoices";
import { saveReading } from "@/readings/readingStore";
import { useShownUnit } from "@/settings/usePreferences";
import { useLogAction } from "@/storage/useLogAction";
import { NotSaved } from "@/ui/FormPage";
import { Across } from "@/ui/layout";
import { Page } from "@/ui/Page";
import { Pill } from "@/ui/Pill";
import { announce } from "@/ui/toasts";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

type Props = {
  setup: LogSetup;
  reagent: Reagent;
  entry: PendingEntry;
  onWish: (wish: LogWish) => void;
  /** The pickers. */
  children: ReactNode;
};

export function LogForm({ setup, reagent, entry, onWish, children }: Props): ReactNode {
  const { tank, parameter, next } = setup;
  const { kit, bottle } = reagent;
  const unit = useShownUnit(parameter);
  const { draft, photo } = entry;
  const { run, failure } = useLogAction();

  function save(checked: CheckedEntry, advance: boolean): void {
    void run(
      async (log) => {
        await saveReading(
          log,
          { ...checked, tankId: tank.id, bottleId: bottle.id },
          photo.photo?.bytes,
        );
        notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
        announce(`Saved: ${parameterName(parameter)} ${formatValue(kit, checked.rawCount, unit)}`);
      },
      () => {
        // A round entered after the fact keeps its time until the round ends.
        entry.clear(advance && next ? draft.values.when : null);
        onWish(
          advance
            ? { tank: tank.id, parameter: next }
            : { tank: tank.id, parameter, bottle: bottle.id },
        );
        Keyboard.dismiss();
      },
    );
  }

  const waiting = photo.stage === "preparing";
  const submit = (advance: boolean) => () => draft.submit((checked) => save(checked, advance));
  return (
    <Page
      footer={
        <>
          <NotSaved failure={failure} invalid={draft.invalid && !draft.errorAt("count")} />
          <Across>
            <Pill grow look="soft" label="Save" disabled={waiting} onPress={submit(false)} />
            <Pill grow label="Save & next" disabled={waiting} onPress={submit(true)} />
          </Across>
        </>
      }
    >
      {children}
      <CountFields reagent={reagent} draft={draft} lastCount={setup.lastCount} />
      <LogExtras entry={entry} />
    </Page>
  );
}
