// Simulated lives of 90 days, in which moods and work both come in runs.
import { addDays } from '../../src/domain/days';
import { compareDays, ratedDays } from '../../src/domain/patterns';

const PEOPLE = 1000;
const DAYS = Array.from({ length: 90 }, (_, index) => addDays('2027-01-01', index));

function createDice(seed) {
  let state = seed;
  const uniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  return { uniform, normal, between: (low, high) => low + (high - low) * uniform() };
}

/** On a fifth to a half of the days, and likelier after a day of the same. */
function aGoalsDays({ uniform, between }) {
  const [share, stickiness] = [between(0.2, 0.5), between(0.2, 0.7)];
  let isOn = uniform() < share;
  return new Set(DAYS.filter(() => (isOn = uniform() < stickiness ? isOn : uniform() < share)));
}

/** One check-in on most days, and two on some. The first goal lifts mood by `lift`. */
function aLife(dice, goalCount, lift) {
  const goals = Array.from({ length: goalCount }, () => aGoalsDays(dice));
  const carryOver = dice.between(0.3, 0.8);
  const drift = { mood: 0, energy: 0 };
  const rating = (value) => Math.max(1, Math.min(5, Math.round(3 + value + 0.3 * dice.normal())));
  const checkIns = DAYS.flatMap((date) => {
    for (const measure of ['mood', 'energy'])
      drift[measure] = carryOver * drift[measure] + 0.8 * Math.sqrt(1 - carryOver ** 2) * dice.normal();
    const count = [0.15, 0.85].filter((edge) => edge < dice.uniform()).length;
    return Array.from({ length: count }, () => ({
      date,
      mood: rating(drift.mood + (goals[0].has(date) ? lift : 0)),
      energy: rating(drift.energy),
    }));
  });
  const days = ratedDays(checkIns);
  return (measure) => goals.map((goalDays) => compareDays(days, goalDays, measure, goalCount).verdict);
}

function shareOfPeople(seed, goalCount, lift, sees) {
  const dice = createDice(seed);
  return Array.from({ length: PEOPLE }, () => aLife(dice, goalCount, lift)).filter(sees).length / PEOPLE;
}

test.each([8, 50])(
  'with %i goals and no real effect, at most 5%% of people see any verdict on mood or energy',
  (goalCount) => {
    const seesAny = (verdicts) => [...verdicts('mood'), ...verdicts('energy')].some(Boolean);
    expect(shareOfPeople(20_270_105, goalCount, 0, seesAny)).toBeLessThanOrEqual(0.05);
  },
);

test.each([
  [1, 'Higher'],
  [-1, 'Lower'],
])('with 8 goals, at least 75%% of people find a change of %i point', (lift, verdict) => {
  expect(
    shareOfPeople(19_840_331, 8, lift, (verdicts) => verdicts('mood')[0] === verdict),
  ).toBeGreaterThanOrEqual(0.75);
});

test.each([
  ['ratings that never vary', 30, () => 3.3, null],
  ['six days, however different', 6, (isGoalDay) => (isGoalDay ? 5 : 1), null],
  ['seven days that are all different', 7, (isGoalDay) => (isGoalDay ? 5 : 1), 'Higher'],
])('%s give the verdict that they can', (_what, count, moodOn, verdict) => {
  const goalDays = new Set(DAYS.filter((_, index) => index % 3 === 0).slice(0, count));
  const days = DAYS.map((day) => ({ day, mood: moodOn(goalDays.has(day)) }));
  expect(compareDays(days, goalDays, 'mood', 1).verdict).toBe(verdict);
});
