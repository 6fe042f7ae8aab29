import { Viewfinder } from "@/photos/components/Viewfinder";
import type { PhotoDraft } from "@/photos/hooks/usePhotoDraft";
import { Callout } from "@/ui/Callout";
import { Across, RADIUS } from "@/ui/layout";
import { Pill } from "@/ui/Pill";
import { Aside } from "@/ui/Txt";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** Everything that follows a tap on "Add photo". */
export function PhotoField({ draft }: { draft: PhotoDraft }): ReactNode {
  const { photo, stage } = draft;
  return (
    <>
      <Callout kind="problem">{draft.problem}</Callout>
      {stage === "offered" && (
        <Across>
          <Pill grow look="soft" glyph="camera-outline" label="Camera" onPress={draft.openCamera} />
          <Pill
            grow
            look="soft"
            glyph="images-outline"
            label="Gallery"
            onPress={draft.openGallery}
          />
        </Across>
      )}
      {stage === "camera" && <Viewfinder onShot={draft.accept} onClose={draft.offer} />}
      {stage === "preparing" && <Aside role="status">Preparing the photo…</Aside>}
      {photo && (
        <Across gap={12}>
          <Image
            accessible
            accessibilityLabel="Photo to attach"
            source={{ uri: photo.preview }}
            cachePolicy="none"
            style={styles.preview}
          />
          <Pill look="soft" label="Remove photo" onPress={draft.clear} />
        </Across>
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { width: 64, height: 64, borderRadius: RADIUS } });
