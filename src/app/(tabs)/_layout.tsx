import { SEMIBOLD } from "@/ui/fonts";
import { Glyph } from "@/ui/Glyph";
import { usePalette } from "@/ui/palette";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TABS = [
  { name: "index", title: "Tanks", glyph: "fish" },
  { name: "log", title: "Log", glyph: "water" },
  { name: "shelf", title: "Shelf", glyph: "flask" },
  { name: "settings", title: "Settings", glyph: "settings" },
] as const;

export default function TabBar(): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: "left",
        headerTitleAllowFontScaling: false,
        headerTitleStyle: { fontFamily: SEMIBOLD, fontSize: 26 },
        tabBarStyle: { backgroundColor: palette.card, height: 58 + bottom },
        tabBarLabelStyle: { fontSize: 12 },
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.quiet,
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Glyph
                name={focused ? glyph : `${glyph}-outline`}
                tone={focused ? "accent" : "quiet"}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
