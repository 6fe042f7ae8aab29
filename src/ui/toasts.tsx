import { usePalette } from "@/ui/palette";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toast, ToastProvider } from "react-native-toast-notifications";

// Only the newest toast is drawn. The library's `hideAll` can take the next toast with it.
let newest = 0;

export function announce(message: string): void {
  Toast.show(message, { id: String(++newest) });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows toasts over the title, clear of the tab bar and of the buttons used next. */
export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      // The library adds the iOS safe area itself.
      offsetTop={process.env.EXPO_OS === "android" ? top + 8 : 8}
      duration={2500}
      animationDuration={120}
      swipeEnabled={false}
      renderToast={({ id, message }) =>
        id !== String(newest) ? (
          <View />
        ) : (
          <View role="status" style={[styles.toast, { backgroundColor: palette.ink }]}>
            <Txt size="small" bold centred tone="ground">
              {message}
            </Txt>
          </View>
        )
      }
    >
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: "72%",
    borderRadius: 22,
    paddingHorizontal: 18,
    paddingVertical: 12,
    pointerEvents: "none",
  },
});
