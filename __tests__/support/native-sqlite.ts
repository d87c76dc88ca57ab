// Stands in for expo-sqlite's native module, over real SQLite, so that the library's own JavaScript runs in tests.
import Sqlite from 'better-sqlite3';

export const openedDatabases = [];

class NativeStatement {
  /** Like the phones, it runs to the first row only, binds by position from 0, and cuts text at a NUL as iOS does. */
  async runAsync(_database, parameters, blobs) {
    const values = Object.values({ ...parameters, ...blobs }).map((value) =>
      typeof value === 'string' ? value.split('\0')[0] : value,
    );
    this.rows = this.statement.reader ? this.statement.raw().all(...values) : (this.statement.run(...values), []);
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  getAllAsync = async () => this.rows;
  getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => void this.owner.unfinalized.delete(this);
}

class NativeDatabase {
  connection = new Sqlite(':memory:');
  unfinalized = new Set();

  constructor(path, options) {
    openedDatabases.push(Object.assign(this, { path, options }));
  }
  initAsync = async () => undefined;
  execAsync = async (script) => void this.connection.exec(script);
  async prepareAsync(statement, source) {
    this.unfinalized.add(Object.assign(statement, { owner: this, statement: this.connection.prepare(source) }));
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/data/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
};
