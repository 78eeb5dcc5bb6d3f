/** @import { Db } from './tables.js' */

/** Stands in a compiled query for one value of each call. No literal of the query can be mistaken for it. */
class Slot {
  /** @param {number} index */
  constructor(index) {
    this.index = index;
  }

  [Symbol.toPrimitive]() {
    throw new Error('A query that is compiled once must not look at its arguments.');
  }
}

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
 * In the order that `mapValues` visits them.
 * @param {any} input
 * @param {unknown[]} values
 */
function listValues(input, values = []) {
  if (input === null || typeof input !== 'object') values.push(input);
  else for (const item of Object.values(input)) listValues(item, values);
  return values;
}

/**
 * For the queries of every sync call, where building the SQL costs more than running it.
 * `build` must pass its arguments on without looking at them. At most one of them may be a list, which must be short.
 * @template {unknown[]} Args
 * @template Row
 * @param {(db: Db, ...args: Args) => import('kysely').Compilable<Row>} build
 */
export function compiledOnce(build) {
  /** @type {WeakMap<object, import('kysely').CompiledQuery<Row>[]>} By database, then by number of values. */
  const compiled = new WeakMap();

  return async (/** @type {Db} */ db, /** @type {Args} */ ...args) => {
    const { adapter } = /** @type {any} */ (db).getExecutor();
    const templates = compiled.get(adapter) ?? [];
    const values = listValues(args);
    if (!templates[values.length]) {
      let index = 0;
      const slots = mapValues(args, () => new Slot(index++));
      templates[values.length] = build(db, .../** @type {Args} */ (slots)).compile();
      compiled.set(adapter, templates);
    }
    const template = templates[values.length];
    const parameters = template.parameters.map((each) => (each instanceof Slot ? values[each.index] : each));
    return (await db.executeQuery({ ...template, parameters })).rows;
  };
}
