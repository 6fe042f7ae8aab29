import { GlyphButton } from "@/ui/GlyphButton";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { noun: string; onEdit: () => void; onDelete: () => void };

/** Puts Edit and Delete in the screen's header. */
export function HeaderActions({ noun, onEdit, onDelete }: Props): ReactNode {
  const headerRight = (): ReactNode => (
    <View style={styles.actions}>
      <GlyphButton label={`Edit ${noun}`} glyph="create-outline" onPress={onEdit} />
      <GlyphButton label={`Delete ${noun}`} glyph="trash-outline" onPress={onDelete} />
    </View>
  );
  return <Stack.Screen options={{ headerRight }} />;
}

const styles = StyleSheet.create({ actions: { flexDirection: "row" } });
