import type { Logbook } from "@/storage/logbook";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, createContext, use, useState } from "react";

const LogbookContext = createContext<Logbook | null>(null);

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
