import { photoAddress } from "@/photos/photoFiles";
import { useLogQuery } from "@/storage/useLogQuery";
import { Glyph } from "@/ui/Glyph";
import { usePalette } from "@/ui/palette";
import { Aside } from "@/ui/Txt";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { type ImageStyle, StyleSheet, View } from "react-native";

type Props = { name: string; style: ImageStyle; look?: "thumbnail" | "cover" | "contain" };

/** A reading's photo, or a placeholder where the file is missing or unreadable. */
export function StoredPhoto({ name, style, look = "cover" }: Props): ReactNode {
  const palette = usePalette();
  const { data: uri, isPending } = useLogQuery(["photo", name], () => photoAddress(name));
  const [broken, setBroken] = useState<string>();
  if (isPending) return <View style={style} />;
  if (!uri || uri === broken) {
    return (
      <View
        accessible
        role="img"
        aria-label="Photo missing"
        style={[style, styles.missing, { backgroundColor: palette.shade }]}
      >
        <Glyph name="image-outline" tone="quiet" />
        {look !== "thumbnail" && <Aside>Photo missing</Aside>}
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel="Photo of the test"
      source={{ uri }}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      contentFit={look === "contain" ? "contain" : "cover"}
      onError={() => setBroken(uri)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ missing: { alignItems: "center", justifyContent: "center" } });
