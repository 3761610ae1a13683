import { sql, type Compilable, type CompiledQuery } from "kysely";
import type { Db } from "./database";

/**
 * A query for one row by one key, built once for each kind of database. For the busiest paths only, where
 * building a query with joins costs several times more than running it.
 */
export function lookupBy<Row>(build: (db: Db, key: string) => Compilable<Row>) {
  const KEY = "\0key";
  const byDialect = new Map<string, CompiledQuery<Row>>();
  return async (db: Db, key: string): Promise<Row | undefined> => {
    // The databases differ in how they write a parameter.
    const dialect = sql.val(0).compile(db).sql;
    const query = byDialect.get(dialect) ?? build(db, KEY).compile();
    byDialect.set(dialect, query);
    const parameters = query.parameters.map((parameter) => (parameter === KEY ? key : parameter));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows[0];
  };
}
