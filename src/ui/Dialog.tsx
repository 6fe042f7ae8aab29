import { Panel } from "@/ui/layout";
import { usePalette } from "@/ui/palette";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";

type Props = { title: string; onDismiss: () => void; children: ReactNode };

export function Dialog({ title, onDismiss, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <ScrollView style={{ backgroundColor: palette.scrim }} contentContainerStyle={styles.middle}>
        <Panel style={styles.dialog}>
          <Txt role="heading" aria-level={2} size="title">
            {title}
          </Txt>
          {children}
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 16 },
  dialog: { width: "100%", maxWidth: 380 },
});
