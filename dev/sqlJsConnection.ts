import type { Database } from 'sql.js';
import type { SqlConnection, SqlValue } from '../src/database/SqlConnection';

export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async execute<Row>(
      sql: string,
      parameters: readonly SqlValue[] = [],
    ): Promise<Row[]> {
      const statement = database.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => database.close(),
  };
}
