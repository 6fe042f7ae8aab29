import type { Sql } from "@/storage/logbook";
import type { SQLiteBindValue } from "expo-sqlite";

const BATCH_ROWS = 500;

type Put<Row> = (
  sql: Sql,
  rows: readonly Row[],
  onProgress?: (fraction: number) => void,
) => Promise<void>;

function asColumn(value: unknown): SQLiteBindValue {
  return typeof value === "object" && value !== null
    ? JSON.stringify(value)
    : (value as SQLiteBindValue);
}

/** Makes a function that inserts rows, or updates those whose id is stored. Lists go in as JSON. */
export function upserter<Row>(table: string, columns: readonly (keyof Row & string)[]): Put<Row> {
  const names = columns.map((column) => `"${column}"`);
  const slots = `(${columns.map(() => "?").join()})`;
  const updates = names
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);

  return async (sql, rows, onProgress) => {
    for (let done = 0; done < rows.length; done += BATCH_ROWS) {
      const batch = rows.slice(done, done + BATCH_ROWS);
      await sql.run(
        `INSERT INTO ${table} (${names.join()}) VALUES ${batch.map(() => slots).join()}
         ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
        batch.flatMap((row) => columns.map((column) => asColumn(row[column]))),
      );
      onProgress?.((done + batch.length) / rows.length);
    }
  };
}

/** The `updatedAt` of an edit. It beats the record that it replaces even when the clock is behind. */
export function stampAfter(record?: { updatedAt: number }): number {
  return Math.max(Date.now(), (record?.updatedAt ?? 0) + 1);
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
