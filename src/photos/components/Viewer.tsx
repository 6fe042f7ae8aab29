import { usePalette } from "@/ui/palette";
import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

type Props = { label: string; onClose: () => void; buttons: ReactNode; children: ReactNode };

/** A picture that fills the screen, with its buttons below. */
export function Viewer({ label, onClose, buttons, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const backgroundColor = usePalette().ground;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.fill, { backgroundColor, paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.fill}>{children}</View>
        <View style={styles.buttons}>{buttons}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: { gap: 8, padding: 16 },
});
