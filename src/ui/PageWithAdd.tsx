import { GlyphButton } from "@/ui/GlyphButton";
import { Page } from "@/ui/Page";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { label: string; onAdd: () => void; children: ReactNode };

/** A page with a floating add button, which its last row can scroll clear of. */
export function PageWithAdd({ label, onAdd, children }: Props): ReactNode {
  return (
    <>
      <Page>
        {children}
        <View style={styles.clearance} />
      </Page>
      <View style={styles.corner}>
        <GlyphButton label={label} glyph="add" look="filled" size={56} onPress={onAdd} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  clearance: { height: 56 },
  corner: { position: "absolute", right: 16, bottom: 16 },
});
