import type { Kit } from "@/kits/kit";
import { workedExample } from "@/kits/wording";
import { PARAMETERS, parameterName } from "@/measures/parameters";
import { Field } from "@/ui/Field";
import { Group } from "@/ui/Group";
import { Row } from "@/ui/Row";
import { Aside } from "@/ui/Txt";
import { type ReactNode, useState } from "react";

type Props = { kits: Kit[]; onPick: (kit: Kit) => void; initialSearch?: string };

export function KitSearch({ kits, onPick, initialSearch = "" }: Props): ReactNode {
  const [search, setSearch] = useState(initialSearch);
  const words = search.toLowerCase().split(/\s+/);
  const found = kits.filter((kit) => {
    const text = `${kit.name} ${kit.parameter} ${kit.isBuiltIn ? "" : "custom"}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
  return (
    <>
      <Field
        label="Search kits"
        placeholder="Brand or parameter"
        keypad="code"
        value={search}
        onChange={setSearch}
      />
      {found.length === 0 && <Aside centred>No kit matches.</Aside>}
      {PARAMETERS.map((parameter) => (
        <Group key={parameter} title={parameterName(parameter)}>
          {found
            .filter((kit) => kit.parameter === parameter)
            .map((kit) => (
              <Row
                key={kit.id}
                title={kit.name}
                detail={`${kit.isBuiltIn ? "" : "Custom · "}${workedExample(kit)}`}
                onPress={() => onPick(kit)}
              />
            ))}
        </Group>
      ))}
    </>
  );
}
