// What must still be there at the end, kept apart from the app's own bookkeeping.
import { v5 as uuidFromName } from 'uuid';

const textsIn = (value) => JSON.stringify(value ?? '').match(/«\d+»/g) ?? [];
const byId = (copies) => Object.fromEntries(copies.map((copy) => [copy.id, copy]));

export function createLedger() {
  let count = 0;
  let saved = new Set();
  const givenUp = new Set();
  const alteredSeries = new Set();

  return {
    newId: () => uuidFromName(String(++count), uuidFromName.URL),
    newText: () => `«${++count}»`,
    noteSaved: (value) => textsIn(value).forEach((text) => saved.add(text)),
    giveUp: (value) => textsIn(value).forEach((text) => givenUp.add(text)),
    alterSeries: (task) => alteredSeries.add(task.seriesId),
    /** A restore loses what only the server had. */
    keepOnly(held) {
      saved = new Set(textsIn(held));
    },

    check(devices, serverCopies) {
      for (const device of devices) {
        const { queue, notices, drafts, ...records } = device.state().workspace.tables;
        expect([queue.flat(), drafts.flat()]).toEqual([[], []]);
        expect(notices.flat().filter(({ cause }) => cause === 'refused')).toEqual([]);
        expect(byId(Object.values(records).flat(2))).toEqual(byId(serverCopies));
      }

      const [device] = devices;
      const underGoals = [...device.all('note'), ...device.all('milestone')];
      expect(underGoals.filter(({ goalId }) => !device.all('goal').some(({ id }) => id === goalId))).toEqual(
        [],
      );

      const notices = devices.flatMap((each) => each.notices());
      const shown = new Set(
        textsIn([serverCopies, notices.map(({ lost, fields }) => fields.map((field) => lost[field]))]),
      );
      expect({ lost: [...saved].filter((text) => !shown.has(text) && !givenUp.has(text)) }).toEqual({
        lost: [],
      });

      // A notice explains a broken series only if it is about an occurrence's status or existence.
      const seriesOf = ({ id, seriesId }) => seriesId ?? byId(serverCopies)[id]?.seriesId;
      const explained = notices
        .filter(({ lost, fields }) => lost.deleted || fields.includes('status'))
        .map(({ lost }) => seriesOf(lost));
      for (const series of new Set(device.all('task').map(seriesOf))) {
        if (alteredSeries.has(series) || explained.includes(series)) continue;
        const open = device
          .all('task')
          .filter(({ seriesId, status }) => seriesId === series && status === 'open');
        expect(open).toHaveLength(1);
      }
    },
  };
}
