import { formatValue } from "@/kits/wording";
import { formatAge } from "@/measures/calendar";
import { CORE_PARAMETERS, PARAMETERS, type Parameter, parameterName } from "@/measures/parameters";
import { deleteTank } from "@/readings/readingStore";
import { type TankOverview, useChartAhead } from "@/series/hooks/useSeries";
import type { Latest } from "@/series/latest";
import { useShownUnit } from "@/settings/usePreferences";
import { useLogAction } from "@/storage/useLogAction";
import { askToDelete } from "@/ui/askToDelete";
import { Callout } from "@/ui/Callout";
import { Group } from "@/ui/Group";
import { HeaderActions, HeaderTitle } from "@/ui/header";
import { goBack } from "@/ui/leaving";
import { Page } from "@/ui/Page";
import { Pill } from "@/ui/Pill";
import { Row } from "@/ui/Row";
import { router } from "expo-router";
import type { ReactNode } from "react";

type RowProps = { id: string; parameter: Parameter; latest: Latest | undefined };

function ParameterRow({ id, parameter, latest }: RowProps): ReactNode {
  const unit = useShownUnit(parameter);
  useChartAhead(id, parameter, latest);
  return (
    <Row
      title={parameterName(parameter)}
      value={latest && formatValue(latest.kit, latest.rawCount, unit)}
      detail={latest ? `${formatAge(latest)} · ${latest.kit.name}` : "No readings yet"}
      onPress={() =>
        router.push({ pathname: "/tanks/[id]/[parameter]", params: { id, parameter } })
      }
    />
  );
}

export function TankPage({ tank: { id, name }, latest }: TankOverview): ReactNode {
  const { run, failure } = useLogAction();
  const parameters = PARAMETERS.filter(
    (each) => CORE_PARAMETERS.includes(each) || latest.has(each),
  );

  async function remove(): Promise<void> {
    if (await askToDelete(name, "All of its readings and photos will be gone for good.")) {
      await run((log) => deleteTank(log, id).then(goBack));
    }
  }

  return (
    <Page
      footer={
        <Pill
          label="Log a test"
          onPress={() => router.dismissTo({ pathname: "/log", params: { tank: id } })}
        />
      }
    >
      <HeaderTitle>{name}</HeaderTitle>
      <HeaderActions
        noun="tank"
        onEdit={() => router.push({ pathname: "/tanks/[id]/edit", params: { id } })}
        onDelete={remove}
      />
      <Callout kind="problem">{failure}</Callout>
      <Group>
        {parameters.map((parameter) => (
          <ParameterRow
            key={parameter}
            id={id}
            parameter={parameter}
            latest={latest.get(parameter)}
          />
        ))}
      </Group>
    </Page>
  );
}
