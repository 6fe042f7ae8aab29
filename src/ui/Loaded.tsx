import { Page } from "@/ui/Page";
import { usePalette } from "@/ui/palette";
import { Prompt } from "@/ui/Prompt";
import type { UseQueryResult } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

export function NothingHere(): ReactNode {
  // A screen whose record was just deleted is on its way out.
  if (!useIsFocused()) return null;
  return (
    <Page>
      <Prompt
        glyph="help-outline"
        title="Not in your log"
        message="It may have been deleted, or the link is wrong."
        action="Go to Tanks"
        onPress={() => router.dismissTo("/")}
      />
    </Page>
  );
}

type Props<Data> = {
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
};

/** Draws a query's data, or its loading, failed or missing state. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const palette = usePalette();
  if (query.error) {
    return (
      <Prompt
        glyph="alert-circle-outline"
        title="Could not read your log"
        message={query.error.message}
        action="Try again"
        onPress={() => void query.refetch()}
      />
    );
  }
  if (query.data === undefined) {
    return <ActivityIndicator aria-label="Loading" color={palette.accent} style={styles.wait} />;
  }
  return query.data === null ? <NothingHere /> : children(query.data);
}

const styles = StyleSheet.create({ wait: { flexGrow: 1, padding: 32 } });
