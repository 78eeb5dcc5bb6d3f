/** @import { Db } from './tables.js' */

/** A larger query is mostly its rows, and its size seldom comes again. */
const MOST_VALUES = 16;

/**
 * @param {any} input
 * @param {(value: unknown) => unknown} replace
 * @returns {any}
 */
function mapValues(input, replace) {
  if (input === null || typeof input !== 'object') return replace(input);
  if (Array.isArray(input)) return input.map((item) => mapValues(item, replace));
  return Object.fromEntries(Object.keys(input).map((key) => [key, mapValues(input[key], replace)]));
}

/**
 * For the queries of every sync call, where building the SQL costs more than running it.
 * `build` must take every value from its arguments, and must not look at them.
 * @template {unknown[]} Args
 * @template Row
 * @param {(db: Db, ...args: Args) => import('kysely').Compilable<Row>} build
 */
export function compiledOnce(build) {
  /** @type {import('kysely').CompiledQuery<Row>[]} By number of values. Each parameter is a value's index. */
  const templates = [];

  return async (/** @type {Db} */ db, /** @type {Args} */ ...args) => {
    /** @type {unknown[]} */
    const values = [];
    const indexes = mapValues(args, (value) => values.push(value) - 1);
    const template = templates[values.length] ?? build(db, .../** @type {Args} */ (indexes)).compile();
    if (values.length <= MOST_VALUES) templates[values.length] = template;
    const parameters = template.parameters.map((index) => values[Number(index)]);
    return (await db.executeQuery({ ...template, parameters })).rows;
  };
}
