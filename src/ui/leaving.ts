import { ask } from "@/ui/ask";
import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

/** Goes back, or to the first tab from a screen that a link opened on its own. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Asks before typed text is lost. Returns the way out for a form that has been saved. */
export function useLeaveGuard(dirty: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await ask({
        title: "Discard your changes?",
        message: "What you entered here has not been saved.",
        answers: ["Discard"],
        decline: "Keep editing",
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (go = goBack) => {
    saved.current = true;
    go();
  };
}
