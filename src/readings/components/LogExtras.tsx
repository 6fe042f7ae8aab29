import { momentNow } from "@/measures/calendar";
import { PhotoField } from "@/photos/components/PhotoField";
import type { PhotoDraft } from "@/photos/hooks/usePhotoDraft";
import { TimeFields } from "@/readings/components/EntryFields";
import { type TypedEntry, typeMoment } from "@/readings/entryDraft";
import { Field } from "@/ui/Field";
import { Glyph, type GlyphName } from "@/ui/Glyph";
import { Across } from "@/ui/layout";
import { Touch } from "@/ui/Touch";
import { Txt } from "@/ui/Txt";
import type { Draft } from "@/ui/useDraft";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

type ExtraProps = { label: string; name?: string; glyph: GlyphName; onPress: () => void };

function Extra({ label, name = label, glyph, onPress }: ExtraProps): ReactNode {
  return (
    <Touch aria-label={name} onPress={onPress} style={styles.extra}>
      <Glyph name={glyph} size={18} />
      <Txt size="small" bold tone="accent">
        {label}
      </Txt>
    </Touch>
  );
}

type Props = { draft: Draft<TypedEntry>; photo: PhotoDraft };

/** Time, note and photo: one line until they are wanted. */
export function LogExtras({ draft, photo }: Props): ReactNode {
  const [noting, setNoting] = useState(false);
  const { when } = draft.values;
  return (
    <>
      <Across gap={0}>
        <Extra
          label={when ? "Use now" : "Now"}
          name={when ? "Use now" : "Now, change date and time"}
          glyph="time-outline"
          onPress={() => draft.set({ when: when ? null : typeMoment(momentNow()) })}
        />
        {!noting && (
          <Extra label="Add note" glyph="create-outline" onPress={() => setNoting(true)} />
        )}
        {!photo.photo && <Extra label="Add photo" glyph="camera-outline" onPress={photo.offer} />}
      </Across>
      <PhotoField draft={photo} />
      <TimeFields draft={draft} />
      {(noting || draft.values.note !== "") && (
        <Field label="Note" multiline {...draft.field("note")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  extra: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
  },
});
