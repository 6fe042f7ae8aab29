import { REGULAR, SEMIBOLD } from "@/ui/fonts";
import { GlyphButton } from "@/ui/GlyphButton";
import { goBack } from "@/ui/leaving";
import { usePalette } from "@/ui/palette";
import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  ThemeProvider,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

const TEXT = { fontFamily: REGULAR, fontWeight: "normal" } as const;
const TITLE = { fontFamily: SEMIBOLD, fontWeight: "normal" } as const;

/** Gives headers, the tab bar and the status bar the app's look. */
export function Chrome({ children }: { children: ReactNode }): ReactNode {
  const { accent, ground, ink, rule, danger } = usePalette();
  const theme = {
    ...(useColorScheme() === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: accent,
      background: ground,
      card: ground,
      text: ink,
      border: rule,
      notification: danger,
    },
    fonts: { regular: TEXT, medium: TITLE, bold: TITLE, heavy: TITLE },
  };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <GestureHandlerRootView style={[styles.root, { backgroundColor: ground }]}>
        {children}
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

/** The options of a form, which opens as a sheet over the screen it came from. */
export function sheetTitled(title: string): NativeStackNavigationOptions {
  return {
    title,
    presentation: "modal",
    headerTitleAlign: "center",
    headerLeft: () => <GlyphButton label="Cancel" glyph="close" onPress={goBack} />,
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
