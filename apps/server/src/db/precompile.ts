import type { Compilable } from 'kysely';
import type { Queries } from './database.ts';

/**
 * For the queries that every request runs, where building the SQL costs more than running it.
 * `build` is called once with stand-ins, so it must do nothing with its values but put them in the query.
 */
export function precompile<Values extends (string | number | null)[], Row>(
  build: (...values: Values) => Compilable<Row>,
): (db: Queries, ...values: Values) => Promise<Row | undefined> {
  const standIns = Array.from({ length: build.length }, (_, index) => `\0${index}`);
  const query = build(...(standIns as Values)).compile();
  const sources = query.parameters.map((parameter) => standIns.indexOf(parameter as string));

  return async (db, ...values) => {
    const parameters = sources.map((source, index) =>
      source < 0 ? query.parameters[index] : values[source],
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows[0];
  };
}
