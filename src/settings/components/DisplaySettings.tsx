import { ALKALINITY_UNITS } from "@/measures/units";
import { LOT_WINDOWS, changePreferences, preferencesState } from "@/settings/preferences";
import { useLogAction } from "@/storage/useLogAction";
import { Callout } from "@/ui/Callout";
import { Group } from "@/ui/Group";
import { Panel } from "@/ui/layout";
import { Segments } from "@/ui/Segments";
import { Aside, Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { useSnapshot } from "valtio";

export function DisplaySettings(): ReactNode {
  const { unitPrefs, lotWindowN } = useSnapshot(preferencesState);
  const { run, failure } = useLogAction();
  return (
    <>
      <Group title="Display">
        <Panel gap={8}>
          <Txt>Alkalinity unit</Txt>
          <Segments
            label="Alkalinity unit"
            options={ALKALINITY_UNITS}
            value={unitPrefs.alkalinity}
            onChange={(alkalinity) => run(() => changePreferences({ unitPrefs: { alkalinity } }))}
          />
          <Aside>1 meq/L = 2.8 dKH = 50 ppm CaCO₃</Aside>
        </Panel>
        <Panel gap={8}>
          <Txt>Lot window</Txt>
          <Segments
            label="Lot window"
            options={LOT_WINDOWS}
            value={lotWindowN}
            onChange={(chosen) => run(() => changePreferences({ lotWindowN: chosen }))}
          />
          <Aside>Readings averaged on each side of a bottle change.</Aside>
        </Panel>
      </Group>
      <Callout kind="problem">{failure}</Callout>
    </>
  );
}
