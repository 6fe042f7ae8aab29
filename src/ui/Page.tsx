import { usePalette } from "@/ui/palette";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use, useState } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const WIDEST = 640;
const MARGIN = 16;
/** With less height than this, at the size of the text, a fixed footer would crowd out the page. */
const LEAST_FOR_FOOTER = 480;

/** The width of a page's content, known before layout so that a chart draws in the first frame. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, WIDEST) - 2 * MARGIN;
}

/** A tab bar already keeps clear of the home bar. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

type Props = { children: ReactNode; footer?: ReactNode };

/** A scrolling screen. Its footer stays in reach, above the keyboard. */
export function Page({ children, footer }: Props): ReactNode {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const fixed = windowHeight / fontScale >= LEAST_FOR_FOOTER;
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [top, setTop] = useState(0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top}
      // Counted from the bottom, because a sheet's header does not start at the top of the window.
      onLayout={({ nativeEvent }) =>
        setTop(windowHeight - tabBarHeight - nativeEvent.layout.height)
      }
      style={[styles.page, { backgroundColor: palette.ground }]}
    >
      <ScrollView
        // A browser scrolls by keyboard only what can take focus.
        tabIndex={Platform.select({ web: 0 })}
        testID="page"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.content,
          { paddingBottom: MARGIN + bottomInset },
        ]}
      >
        {children}
        {footer && !fixed && <View style={styles.footer}>{footer}</View>}
      </ScrollView>
      {footer && fixed && (
        <View style={[styles.column, styles.footer, { paddingBottom: 12 + bottomInset }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: WIDEST,
    alignSelf: "center",
    paddingHorizontal: MARGIN,
    paddingTop: 8,
  },
  content: { flexGrow: 1, gap: 16 },
  footer: { gap: 8 },
});
