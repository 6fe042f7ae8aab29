import { type Tone, usePalette } from "@/ui/palette";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";

export type GlyphName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: GlyphName; size?: number; tone?: Tone };

/** An icon. It is decoration: the control around it carries the name. */
export function Glyph({ name, size = 22, tone = "accent" }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
