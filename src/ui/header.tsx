import { GlyphButton } from "@/ui/GlyphButton";
import { useNavigation } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

// Not <Stack.Screen>: that redraws the whole navigator before the screen's content may paint.

export function HeaderTitle({ children: title }: { children: string }): ReactNode {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return null;
}

type Props = { noun: string; onEdit: () => void; onDelete: () => void };

/** Puts Edit and Delete in the screen's header. */
export function HeaderActions({ noun, onEdit, onDelete }: Props): ReactNode {
  const navigation = useNavigation();
  useEffect(() => {
    const headerRight = (): ReactNode => (
      <View style={styles.actions}>
        <GlyphButton label={`Edit ${noun}`} glyph="create-outline" onPress={onEdit} />
        <GlyphButton label={`Delete ${noun}`} glyph="trash-outline" onPress={onDelete} />
      </View>
    );
    // The browser's header leaves room for one button unless its title may shrink.
    navigation.setOptions({
      headerRight,
      headerTitleContainerStyle: styles.title,
      headerRightContainerStyle: styles.end,
    });
  }, [navigation, noun, onEdit, onDelete]);
  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  title: { flexShrink: 1 },
  end: { flexBasis: "auto" },
});
