import type { View } from "react-native";

/** Names a modal that a library drew without one. */
export function nameDialogAround(inside: View | null, name: string): void {
  (inside as HTMLElement | null)?.closest("[aria-modal]")?.setAttribute("aria-label", name);
}
