import type { Question } from "@/ui/ask";
import { Dialog } from "@/ui/Dialog";
import { Pill } from "@/ui/Pill";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { proxy, useSnapshot } from "valtio";

type Open = Question & { resolve: (answer: string | null) => void };

const asking = proxy<{ open: Open | null }>({ open: null });

export function ask(question: Question): Promise<string | null> {
  return new Promise((resolve) => {
    asking.open = { ...question, resolve };
  });
}

function answer(text: string | null): void {
  asking.open?.resolve(text);
  asking.open = null;
}

export function QuestionOutlet(): ReactNode {
  const { open } = useSnapshot(asking);
  if (!open) return null;
  const look = open.destructive ? "danger" : "filled";
  return (
    <Dialog title={open.title} onDismiss={() => answer(null)}>
      <Txt tone="quiet">{open.message}</Txt>
      {open.answers.map((text) => (
        <Pill key={text} label={text} look={look} onPress={() => answer(text)} />
      ))}
      <Pill label={open.decline ?? "Cancel"} look="soft" onPress={() => answer(null)} />
    </Dialog>
  );
}
