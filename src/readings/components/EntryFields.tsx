import { type Reagent, expiryTest } from "@/bottles/bottle";
import { formatSum, formatValue } from "@/kits/wording";
import { dayOf, formatDay, momentNow } from "@/measures/calendar";
import { typedClock, typedDay } from "@/measures/typedDates";
import { CountControls } from "@/readings/components/CountControls";
import { type TypedEntry, entryRules } from "@/readings/entryDraft";
import type { Reading } from "@/readings/reading";
import { useShownUnit } from "@/settings/usePreferences";
import { Callout } from "@/ui/Callout";
import { Columns } from "@/ui/Columns";
import { DateField } from "@/ui/DateField";
import { FieldError } from "@/ui/Field";
import { Aside, Txt } from "@/ui/Txt";
import type { Draft } from "@/ui/useDraft";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

type Props = {
  reagent: Reagent;
  draft: Draft<TypedEntry>;
  /** The reading being edited. */
  before?: Reading;
  lastCount: number | null;
};

/** The live value with its arithmetic, the bottle's warnings, and the count controls. */
export function CountFields({
  reagent: { bottle, kit },
  draft,
  before,
  lastCount,
}: Props): ReactNode {
  const unit = useShownUnit(kit.parameter);
  const rules = useMemo(() => entryRules(kit, before), [kit, before]);
  const { value: text, onChange, error: submitted } = draft.field("count");
  const { data: count, error: wrong } = rules.count.safeParse(text);
  const error = text.trim() ? wrong?.issues[0]?.message : submitted;
  const moment = rules.when.safeParse(draft.values.when).data ?? momentNow();
  const prompt = kit.colourSteps
    ? "Pick the value printed on the card"
    : `Count: ${kit.countLabel}`;

  return (
    <>
      {expiryTest(bottle)(moment) && (
        <Callout kind="expiry" title="Expired bottle">
          {`Its expiry was ${formatDay(bottle.expiresOn)}. You can still save the reading.`}
        </Callout>
      )}
      {dayOf(moment) < bottle.openedOn && (
        <Callout>{`This is before the bottle was opened on ${formatDay(bottle.openedOn)}.`}</Callout>
      )}
      <View aria-live="polite" style={styles.value}>
        <Txt size="hero" centred tone={count === undefined ? "outline" : "ink"}>
          {count === undefined ? `– ${unit}` : formatValue(kit, count, unit)}
        </Txt>
        <FieldError>{error}</FieldError>
        {!error && (
          <Aside centred>{count === undefined ? prompt : formatSum(kit, count, unit)}</Aside>
        )}
      </View>
      <CountControls
        kit={kit}
        text={text}
        onChange={onChange}
        lastCount={lastCount}
        error={error}
      />
    </>
  );
}

export function TimeFields({ draft }: { draft: Draft<TypedEntry> }): ReactNode {
  const { when } = draft.values;
  if (!when) return null;
  return (
    <Columns least={180}>
      <DateField
        label="Date"
        mode="date"
        value={when.day}
        understood={typedDay.safeParse(when.day).data}
        error={draft.errorAt("when.day")}
        onChange={(day) => draft.set({ when: { ...when, day } })}
      />
      <DateField
        label="Time"
        mode="time"
        value={when.clock}
        understood={typedClock.safeParse(when.clock).data}
        error={draft.errorAt("when.clock")}
        onChange={(clock) => draft.set({ when: { ...when, clock } })}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
