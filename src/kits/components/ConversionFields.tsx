import { MAX_CARD_STEPS } from "@/kits/kit";
import type { TypedConversion } from "@/kits/kitDraft";
import type { Unit } from "@/measures/units";
import { Columns } from "@/ui/Columns";
import { Field, FieldError } from "@/ui/Field";
import { Across } from "@/ui/layout";
import { Pill } from "@/ui/Pill";
import { Aside } from "@/ui/Txt";
import type { Draft } from "@/ui/useDraft";
import type { ReactNode } from "react";

type Props = { draft: Draft<TypedConversion>; unit: Unit };

export function ConversionFields({ draft, unit }: Props): ReactNode {
  const { card } = draft.values;
  if (!card) {
    return (
      <>
        <Columns>
          <Field label="Factor" keypad="signed" {...draft.field("factorPerStep")} />
          <Field label="Offset" keypad="signed" {...draft.field("offset")} />
        </Columns>
        <Aside>{`${unit} = count × factor + offset`}</Aside>
      </>
    );
  }
  // Steps come and go at the end only: renumbering one would change what stored counts mean.
  const nextStep = (card.at(-1)?.step ?? -1) + 1;
  return (
    <>
      <Aside>{`The values printed on the card, in ${unit}.`}</Aside>
      <Columns>
        {card.map(({ step, text }, at) => (
          <Field
            key={step}
            label={`Step ${step}`}
            keypad="decimal"
            value={text}
            error={draft.errorAt(`card.${at}.text`)}
            onChange={(typed) =>
              draft.set({
                card: card.map((old) => (old.step === step ? { step, text: typed } : old)),
              })
            }
          />
        ))}
      </Columns>
      <FieldError>{draft.errorAt("colourSteps")}</FieldError>
      <Across>
        <Pill
          grow
          look="soft"
          label="Add step"
          disabled={card.length >= MAX_CARD_STEPS}
          onPress={() => draft.set({ card: [...card, { step: nextStep, text: "" }] })}
        />
        <Pill
          grow
          look="soft"
          label="Remove last"
          disabled={card.length <= 2}
          onPress={() => draft.set({ card: card.slice(0, -1) })}
        />
      </Across>
    </>
  );
}
