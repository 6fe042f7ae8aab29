import { momentNow } from "@/measures/calendar";
import { PhotoField } from "@/photos/components/PhotoField";
import { TimeFields } from "@/readings/components/EntryFields";
import { typeMoment } from "@/readings/entryDraft";
import type { PendingEntry } from "@/readings/hooks/useEntry";
import { Field } from "@/ui/Field";
import { Glyph, type GlyphName } from "@/ui/Glyph";
import { Across } from "@/ui/layout";
import { Touch } from "@/ui/Touch";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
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

/** Time, note and photo: one line until they are wanted. They open above it, so in view. */
export function LogExtras({ entry }: { entry: PendingEntry }): ReactNode {
  const { draft, photo, noting } = entry;
  const { when, note } = draft.values;

  return (
    <>
      <TimeFields draft={draft} />
      {noting && <Field label="Note" multiline autoFocus={!note} {...draft.field("note")} />}
      <PhotoField draft={photo} />
      <Across gap={0}>
        <Extra
          label={when ? "Use now" : "Now"}
          name={when ? "Use now" : "Now, change date and time"}
          glyph="time-outline"
          onPress={() => draft.set({ when: when ? null : typeMoment(momentNow()) })}
        />
        {!noting && <Extra label="Add note" glyph="create-outline" onPress={entry.openNote} />}
        {!photo.photo && <Extra label="Add photo" glyph="camera-outline" onPress={photo.offer} />}
      </Across>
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
