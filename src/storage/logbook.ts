import { createQueue } from "@/storage/queue";
import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

/** Statements are prepared once, except a batch's, whose text differs with its size. */
const MOST_PARAMS_KEPT = 20;

export type Sql = {
  all<Row>(source: string, params?: SQLiteBindValue[]): Promise<Row[]>;
  first<Row>(source: string, params?: SQLiteBindValue[]): Promise<Row | undefined>;
  run(source: string, params?: SQLiteBindValue[]): Promise<void>;
  script(source: string): Promise<void>;
  /** Rises with every committed write, so a preview can tell that it has gone stale. */
  edition(): number;
};

export type Logbook = {
  /** No write comes between a task's statements. */
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One transaction: it commits whole or changes nothing. */
  write<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
};

/**
 * One connection behind one queue. expo-sqlite's own helpers are not used: one lets other statements
 * into its transaction, and the other opens a connection with foreign keys off.
 */
export function logbookOn(connection: SQLiteDatabase): Logbook {
  const queue = createQueue();
  let edition = 0;
  const prepared = new Map<string, SQLiteStatement>();

  async function all<Row>(source: string, params: SQLiteBindValue[] = []): Promise<Row[]> {
    const statement = prepared.get(source) ?? (await connection.prepareAsync(source));
    prepared.delete(source);
    try {
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      if (params.length <= MOST_PARAMS_KEPT) prepared.set(source, statement);
      return rows;
    } finally {
      // Finalizing repeats a failure in vaguer words, which would hide "disk is full".
      if (!prepared.has(source)) await statement.finalizeAsync().catch(() => undefined);
    }
  }

  const sql: Sql = {
    all,
    first: async <Row>(source: string, params?: SQLiteBindValue[]) =>
      (await all<Row>(source, params))[0],
    run: async (source, params) => void (await all(source, params)),
    script: (source) => connection.execAsync(source),
    edition: () => edition,
  };

  return {
    read: (task) => queue(() => task(sql)),
    write: (task) =>
      queue(async () => {
        try {
          await sql.script("BEGIN IMMEDIATE");
          const result = await task(sql);
          await sql.script("COMMIT");
          edition++;
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and this fails.
          await sql.script("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
