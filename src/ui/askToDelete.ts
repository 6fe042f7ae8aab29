import { ask } from "@/ui/ask";

export async function askToDelete(what: string, message: string): Promise<boolean> {
  const title = `Delete ${what}?`;
  return (await ask({ title, message, answers: ["Delete"], destructive: true })) !== null;
}
