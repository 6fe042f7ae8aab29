import type { Reagent } from "@/bottles/bottle";
import { formatValue } from "@/kits/wording";
import { parameterName } from "@/measures/parameters";
import { usePhotoDraft } from "@/photos/hooks/usePhotoDraft";
import { CountFields } from "@/readings/components/EntryFields";
import { LogExtras } from "@/readings/components/LogExtras";
import { type CheckedEntry, type TypedEntry, entryRules } from "@/readings/entryDraft";
import { useTabPress } from "@/readings/hooks/useLogWish";
import type { LogSetup, LogWish } from "@/readings/logChoices";
import { saveReading } from "@/readings/readingStore";
import { useShownUnit } from "@/settings/usePreferences";
import { useLogAction } from "@/storage/useLogAction";
import { NotSaved } from "@/ui/FormPage";
import { Across } from "@/ui/layout";
import { Page } from "@/ui/Page";
import { Pill } from "@/ui/Pill";
import { announce } from "@/ui/toasts";
import { useDraft } from "@/ui/useDraft";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { type ReactNode, useMemo, useState } from "react";
import { Keyboard } from "react-native";

const BLANK: TypedEntry = { count: "", when: null, note: "" };

type Props = {
  setup: LogSetup;
  reagent: Reagent;
  onWish: (wish: LogWish) => void;
  /** The pickers. */
  children: ReactNode;
};

export function LogForm({ setup, reagent, onWish, children }: Props): ReactNode {
  const { tank, parameter, next } = setup;
  const { kit, bottle } = reagent;
  const unit = useShownUnit(parameter);
  const rules = useMemo(() => entryRules(kit), [kit]);
  const draft = useDraft(BLANK, rules.entry);
  const photo = usePhotoDraft();
  const { run, failure } = useLogAction();

  // A count means nothing to another kit.
  const [countedWith, setCountedWith] = useState(kit.id);
  if (countedWith !== kit.id) {
    setCountedWith(kit.id);
    draft.restart({ count: "" });
  }

  useTabPress(() => {
    if (draft.values.count || draft.values.note || photo.photo) return;
    onWish({ tank: tank.id });
    draft.restart(BLANK);
  });

  function save(entry: CheckedEntry, advance: boolean): void {
    void run(
      (log) =>
        saveReading(log, { ...entry, tankId: tank.id, bottleId: bottle.id }, photo.photo?.bytes),
      () => {
        // A round entered after the fact keeps its time until the round ends.
        draft.restart({ ...BLANK, when: advance && next ? draft.values.when : null });
        photo.clear();
        onWish(
          advance
            ? { tank: tank.id, parameter: next }
            : { tank: tank.id, parameter, bottle: bottle.id },
        );
        Keyboard.dismiss();
        notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
        announce(`Saved: ${parameterName(parameter)} ${formatValue(kit, entry.rawCount, unit)}`);
      },
    );
  }

  const waiting = photo.stage === "preparing";
  const submit = (advance: boolean) => () => draft.submit((entry) => save(entry, advance));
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
      <CountFields reagent={reagent} draft={draft} rules={rules} lastCount={setup.lastCount} />
      <LogExtras draft={draft} photo={photo} />
    </Page>
  );
}
