import { StoredPhoto } from "@/photos/components/StoredPhoto";
import { Viewer } from "@/photos/components/Viewer";
import { RADIUS } from "@/ui/layout";
import { Pill } from "@/ui/Pill";
import { Touch } from "@/ui/Touch";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

/** A photo that opens to the full screen. */
export function PhotoCard({ name }: { name: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Touch aria-label="Show photo full screen" onPress={() => setOpen(true)}>
        <StoredPhoto name={name} style={styles.card} />
      </Touch>
      {open && (
        <Viewer
          label="Photo"
          onClose={close}
          buttons={<Pill label="Close" look="soft" onPress={close} />}
        >
          <StoredPhoto name={name} look="contain" style={styles.full} />
        </Viewer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { height: 200, borderRadius: RADIUS },
  full: { flex: 1 },
});
