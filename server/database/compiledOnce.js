/** @import { Db } from './tables.js' */

/** A larger query is mostly its rows, and its size seldom comes again. */
const MOST_VALUES = 16;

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
 * For the queries of every sync call, where building the SQL costs more than running it.
 * `build` must pass its arguments on without looking at them, and at most one of them may be a list.
 * @template {unknown[]} Args
 * @template Row
 * @param {(db: Db, ...args: Args) => import('kysely').Compilable<Row>} build
 */
export function compiledOnce(build) {
  /** @type {import('kysely').CompiledQuery<Row>[]} By number of values. */
  const templates = [];

  return async (/** @type {Db} */ db, /** @type {Args} */ ...args) => {
    /** @type {unknown[]} */
    const values = [];
    const slots = mapValues(args, (value) => new Slot(values.push(value) - 1));
    const template = templates[values.length] ?? build(db, .../** @type {Args} */ (slots)).compile();
    if (values.length <= MOST_VALUES) templates[values.length] = template;
    const parameters = template.parameters.map((each) => (each instanceof Slot ? values[each.index] : each));
    return (await db.executeQuery({ ...template, parameters })).rows;
  };
}
