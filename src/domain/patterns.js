// What check-ins add up to. docs/progress.md gives the method.
import groupBy from 'lodash/groupBy.js';

/** @typedef {{ mood: number, energy: number }} Ratings */
/** @typedef {Ratings & { day: string }} RatedDay */
/** @typedef {keyof Ratings} Measure */

export const FEWEST_DAYS = 7;

/** @param {number[]} values */
const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** @param {number[]} values */
export const meanIfAny = (values) => (values.length > 0 ? mean(values) : null);

/** @param {Ratings[]} ratings at least one */
export const meanRatings = (ratings) => ({
  mood: mean(ratings.map(({ mood }) => mood)),
  energy: mean(ratings.map(({ energy }) => energy)),
});

/**
 * One mean for each day with check-ins, oldest first, so that a day with many weighs no more than another.
 * @param {(Ratings & { date: string })[]} checkIns
 * @returns {RatedDay[]}
 */
export function ratedDays(checkIns) {
  const byDay = groupBy(checkIns, 'date');
  return Object.keys(byDay)
    .sort()
    .map((day) => ({ day, ...meanRatings(byDay[day]) }));
}

/** @param {number[]} values */
function centred(values) {
  const middle = mean(values);
  return values.map((value) => value - middle);
}

/** @type {(one: number[], other: number[]) => number} Over the length of the first. */
const dot = (one, other) => one.reduce((sum, value, at) => sum + value * other[at], 0);

/** Below this, a spread is only rounding. */
const NO_SPREAD = 1e-9;

/**
 * The t statistic of the link between ratings and a goal's days. Both come in runs, which would pass for a link,
 * so each value first loses what the one before it foretells.
 * @param {number[]} ratings
 * @param {boolean[]} isGoalDay
 */
function evidence(ratings, isGoalDay) {
  const offsets = centred(ratings);
  if (dot(offsets, offsets) < NO_SPREAD) return 0;
  const carryOver = dot(offsets.slice(1), offsets) / dot(offsets, offsets);
  const [x, y] = [isGoalDay.map(Number), ratings].map((values) =>
    centred(values.slice(1).map((value, before) => value - carryOver * values[before])),
  );
  const spread = dot(x, x) * dot(y, y);
  const r = spread < NO_SPREAD ? 0 : dot(x, y) / Math.sqrt(spread);
  return r * Math.sqrt((x.length - 2) / Math.max(1 - r * r, NO_SPREAD));
}

/**
 * Each further goal is another chance to be fooled, so more goals need more evidence.
 * @param {number} goalCount
 */
const evidenceNeeded = (goalCount) => 3.2 + 0.35 * Math.log(Math.max(1, goalCount / 8));

/**
 * A goal's days beside the others.
 * @param {RatedDay[]} days
 * @param {Set<string>} goalDays
 * @param {Measure} measure
 * @param {number} goalCount how many goals are compared like this
 */
export function compareDays(days, goalDays, measure, goalCount) {
  const ratings = days.map((day) => day[measure]);
  const isGoalDay = days.map(({ day }) => goalDays.has(day));
  const [own, others] = [true, false].map((side) => {
    const values = ratings.filter((_, at) => isGoalDay[at] === side);
    return { count: values.length, mean: meanIfAny(values) };
  });
  const hasEnough = Math.min(own.count, others.count) >= FEWEST_DAYS;
  const t = hasEnough ? evidence(ratings, isGoalDay) : 0;
  // The verdict stands beside the two means, and must not contradict them as they are shown.
  const gap = Math.round(10 * (own.mean ?? 0)) - Math.round(10 * (others.mean ?? 0));
  const isClear = Math.abs(t) > evidenceNeeded(goalCount) && t * gap > 0;
  return { own, others, hasEnough, verdict: isClear ? (t > 0 ? 'Higher' : 'Lower') : null };
}
