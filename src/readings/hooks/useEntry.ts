import type { Kit } from "@/kits/kit";
import { type PhotoDraft, usePhotoDraft } from "@/photos/hooks/usePhotoDraft";
import { type CheckedEntry, type TypedEntry, entryRules } from "@/readings/entryDraft";
import { type CheckedDraft, useDraft } from "@/ui/useDraft";
import { useMemo, useState } from "react";
import { z } from "zod";

const BLANK: TypedEntry = { count: "", when: null, note: "" };

export type PendingEntry = {
  draft: CheckedDraft<TypedEntry, CheckedEntry>;
  photo: PhotoDraft;
  begun: boolean;
  /** Whether the note's field is open. */
  noting: boolean;
  openNote(): void;
  clear(when?: TypedEntry["when"]): void;
};

/** The reading being entered. It lasts while no bottle is chosen, so a slip of a picker loses nothing. */
export function useEntry(kit: Kit | undefined): PendingEntry {
  const schema = useMemo(() => (kit ? entryRules(kit).entry : z.never()), [kit]);
  const draft = useDraft<TypedEntry, CheckedEntry>(BLANK, schema);
  const photo = usePhotoDraft();
  const [noting, setNoting] = useState(false);

  // A count means nothing to another kit.
  const [countedWith, setCountedWith] = useState(kit?.id);
  if (kit && countedWith !== kit.id) {
    setCountedWith(kit.id);
    draft.restart({ count: "" });
  }

  return {
    draft,
    photo,
    begun: Boolean(draft.values.count || draft.values.note || photo.photo),
    noting,
    openNote: () => setNoting(true),
    clear(when = null) {
      setNoting(false);
      draft.restart({ ...BLANK, when });
      photo.clear();
    },
  };
}
