import { COUNT_KINDS } from "@/kits/kit";
import { type TypedKit, blankCounting } from "@/kits/kitDraft";
import { PARAMETERS, parameterName } from "@/measures/parameters";
import { unitsOf } from "@/measures/units";
import { Columns } from "@/ui/Columns";
import { Picker } from "@/ui/Picker";
import { Segments } from "@/ui/Segments";
import type { Draft } from "@/ui/useDraft";
import type { ReactNode } from "react";

/** What a kit measures, and how it is read. */
export function MeasureFields({ draft }: { draft: Draft<TypedKit> }): ReactNode {
  const { parameter, unit, card } = draft.values;
  const countKind = card ? "colourStep" : "drops";
  return (
    <>
      <Columns>
        <Picker
          label="Parameter"
          options={PARAMETERS.map((value) => ({ value, label: parameterName(value) }))}
          value={parameter}
          onChange={(next) =>
            next !== parameter && draft.set({ parameter: next, unit: unitsOf(next)[0] })
          }
        />
        <Picker
          label="Unit"
          options={unitsOf(parameter).map((value) => ({ value, label: value }))}
          value={unit}
          onChange={(next) => draft.set({ unit: next })}
        />
      </Columns>
      <Segments
        label="Count kind"
        options={COUNT_KINDS}
        nameOf={(kind) => (kind === "drops" ? "Drops, ml or meter" : "Colour card")}
        value={countKind}
        onChange={(kind) => kind !== countKind && draft.set(blankCounting(kind))}
      />
    </>
  );
}
