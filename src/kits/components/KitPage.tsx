import { CorrectRow } from "@/kits/components/CorrectRow";
import { KitFacts } from "@/kits/components/KitFacts";
import type { Kit } from "@/kits/kit";
import { deleteKit } from "@/kits/kitStore";
import { workedExample } from "@/kits/wording";
import { useLogAction } from "@/storage/useLogAction";
import { askToDelete } from "@/ui/askToDelete";
import { Callout } from "@/ui/Callout";
import { Group } from "@/ui/Group";
import { Panel } from "@/ui/layout";
import { goBack } from "@/ui/leaving";
import { Page } from "@/ui/Page";
import { Row } from "@/ui/Row";
import { Aside, Txt } from "@/ui/Txt";
import { router } from "expo-router";
import type { ReactNode } from "react";

type Props = { kit: Kit; inUse: boolean; children?: ReactNode };

export function KitPage({ kit, inUse, children }: Props): ReactNode {
  const { run, failure } = useLogAction();
  const params = { id: kit.id };

  async function remove(): Promise<void> {
    if (await askToDelete(kit.name, "No bottle uses this kit.")) {
      await run((log) => deleteKit(log, kit.id).then(goBack));
    }
  }

  return (
    <Page>
      <Panel gap={4}>
        <Aside>{kit.isBuiltIn ? "Reference kit, read-only" : "Custom kit"}</Aside>
        <Txt role="heading" aria-level={2} size="title">
          {kit.name}
        </Txt>
        <Txt>{workedExample(kit)}</Txt>
      </Panel>
      <Callout kind="problem">{failure}</Callout>
      <Group
        footnote={inUse && !kit.isBuiltIn ? "A kit with a bottle cannot be deleted." : undefined}
      >
        {inUse && <CorrectRow id={kit.id} />}
        {!kit.isBuiltIn && (
          <Row
            glyph="create-outline"
            title="Edit kit"
            onPress={() => router.push({ pathname: "/kits/[id]/edit", params })}
          />
        )}
        <Row
          glyph="copy-outline"
          title="Duplicate as custom"
          onPress={() => router.push({ pathname: "/kits/new", params: { from: kit.id } })}
        />
        {!kit.isBuiltIn && !inUse && (
          <Row glyph="trash-outline" tone="danger" title="Delete kit" onPress={remove} />
        )}
      </Group>
      {children}
      <KitFacts kit={kit} />
    </Page>
  );
}
