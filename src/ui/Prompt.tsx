import { Glyph, type GlyphName } from "@/ui/Glyph";
import { usePalette } from "@/ui/palette";
import { Pill } from "@/ui/Pill";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = {
  glyph: GlyphName;
  title: string;
  message: string;
  action: string;
  onPress: () => void;
};

/** Stands where there is nothing to show, and says what to do next. */
export function Prompt({ glyph, title, message, action, onPress }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.prompt}>
      <View style={[styles.badge, { backgroundColor: palette.accentWash }]}>
        <Glyph name={glyph} size={36} />
      </View>
      <Txt role="heading" aria-level={2} size="title" centred>
        {title}
      </Txt>
      <Txt tone="quiet" centred style={styles.message}>
        {message}
      </Txt>
      <Pill label={action} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 16 },
  badge: { padding: 20, borderRadius: 60 },
  message: { marginBottom: 8 },
});
