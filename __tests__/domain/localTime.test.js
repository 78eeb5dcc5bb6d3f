import fc from 'fast-check';
import { followSystemZone, localDay, momentOn, wallClock } from '../../src/domain/localTime';
import { inTimeZone } from '../support/timeZone';

const moments = fc.integer({
  min: Date.parse('2020-01-01') / 60_000,
  max: Date.parse('2030-01-01') / 60_000,
});
afterEach(followSystemZone);

test.each(['America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'after a move to %s, the clock agrees with that zone’s',
  (zone) =>
    inTimeZone(zone, () => {
      followSystemZone();
      const aroundChange = [-1, 0, 1].map((minutes) => [Date.parse('2027-03-14T07:00Z') / 60_000 + minutes]);
      const agrees = (minute) => {
        const date = new Date(minute * 60_000);
        expect(date - wallClock(date)).toBe(date.getTimezoneOffset() * 60_000);
        expect(momentOn(localDay(date), '08:30').toTimeString()).toMatch(/^08:30/);
      };
      fc.assert(fc.property(moments, agrees), { numRuns: 1000, examples: aroundChange });
    }),
);
