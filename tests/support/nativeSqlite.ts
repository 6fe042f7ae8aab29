// Stands in for expo-sqlite's native module alone, so its real JS layer runs on real SQLite.
import Sqlite from "better-sqlite3";

export const sqlite = { db: null as any, beforeStatement: (_source) => {} };

class NativeStatement {
  source = "";
  statement: any;
  rows = [];
  async runAsync(_database, params) {
    sqlite.beforeStatement(this.source);
    const values = Object.values(params);
    const numbered = /\?\d/.test(this.source);
    const bound = numbered ? [Object.fromEntries(values.map((v, at) => [at + 1, v]))] : values;
    if (this.statement.reader) this.rows = this.statement.raw().all(...bound);
    else this.statement.run(...bound);
    return { firstRowValues: this.rows.shift() ?? [] };
  }
  getAllAsync = async () => this.rows;
  getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => {};
}

class NativeDatabase {
  db: any;
  constructor(path) {
    this.db = sqlite.db = new Sqlite(path.endsWith("reef-log.db") ? ":memory:" : path);
    this.db.pragma("foreign_keys = OFF"); // As on a phone.
  }
  initAsync = async () => {};
  async execAsync(source) {
    sqlite.beforeStatement(source);
    this.db.exec(source);
  }
  async prepareAsync(statement, source) {
    Object.assign(statement, { source, statement: this.db.prepare(source) });
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: "/",
  ensureDatabasePathExistsAsync: async () => {},
};
