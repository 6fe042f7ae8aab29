import type { Logbook } from "@/storage/logbook";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, createContext, use, useEffect, useState } from "react";
import { AppState } from "react-native";

const LogbookContext = createContext<Logbook | null>(null);

export function reloadScreens(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: ["log"] });
}

type Props = { log: Logbook; children: ReactNode };

export function LogbookProvider({ log, children }: Props): ReactNode {
  const [client] = useState(
    () =>
      new QueryClient({
        // By default react-query pauses while it believes the device is offline.
        defaultOptions: {
          queries: { networkMode: "always", retry: false, structuralSharing: false, gcTime: 0 },
        },
      }),
  );
  // A phone keeps the app open for days, and ages, ranges and expiry depend on today's date.
  useEffect(() => {
    const listening = AppState.addEventListener("change", (state) => {
      if (state === "active") void reloadScreens(client);
    });
    return () => listening.remove();
  }, [client]);

  return (
    <LogbookContext value={log}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </LogbookContext>
  );
}

export function useLogbook(): Logbook {
  const log = use(LogbookContext);
  if (!log) throw new Error("useLogbook needs a LogbookProvider above it");
  return log;
}
