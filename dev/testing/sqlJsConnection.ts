import type { SqlConnection, SqlParameters } from '@/services/adapters/types';
import initSqlJs from 'sql.js';

/** Returns an empty in-memory SQLite database with expo-sqlite's async interface. */
export async function createSqlJsConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();

  function selectRows<Row>(source: string, parameters: SqlParameters): Row[] {
    const statement = database.prepare(source, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, parameters) {
      database.run(source, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async <Row>(source: string, parameters: SqlParameters) =>
      selectRows<Row>(source, parameters),
    getFirstAsync: async <Row>(source: string, parameters: SqlParameters) =>
      selectRows<Row>(source, parameters)[0] ?? null,
  };
}
