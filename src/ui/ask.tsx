import type { ReactNode } from "react";
import { Alert } from "react-native";

export type Question = {
  title: string;
  message: string;
  /** One or two: Android's dialog has room for three buttons. */
  answers: string[];
  decline?: string;
  destructive?: boolean;
};

/** Resolves to the answer chosen, or null when the keeper declines. */
export function ask({
  title,
  message,
  answers,
  decline,
  destructive,
}: Question): Promise<string | null> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: decline ?? "Cancel", style: "cancel", onPress: () => resolve(null) },
        ...answers.map((text) => ({
          text,
          style: destructive ? ("destructive" as const) : ("default" as const),
          onPress: () => resolve(text),
        })),
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}

/** Where the browser build draws its questions. A phone's system draws its own. */
export function QuestionOutlet(): ReactNode {
  return null;
}
