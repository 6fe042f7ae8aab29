import { Row } from "@/ui/Row";
import { router } from "expo-router";
import type { ReactNode } from "react";

/** Opens a kit's correction. `bottle` is the one that the keeper is looking at. */
export function CorrectRow(params: { id: string; bottle?: string }): ReactNode {
  return (
    <Row
      glyph="git-compare-outline"
      title="Correct conversion"
      onPress={() => router.push({ pathname: "/kits/[id]/correct", params })}
    />
  );
}
