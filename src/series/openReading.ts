import { router } from "expo-router";

export function openReading({ id }: { id: string }): void {
  router.push({ pathname: "/readings/[id]", params: { id } });
}
