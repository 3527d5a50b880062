import { range, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { MINUTE_MS } from '@/lib/dates';
import { buildEvent, buildGame, buildLog, buildStamp } from '@test/support/builders';

import { createFullAttendance } from './attendance';
import { compareStamps, completeRegulation } from './clock';
import { getOnField, getSubstitutionStamp } from './on-field';
import { hasPlayingTime, measurePlayingTime } from './playing-time';

const FINAL_GAME = { ...buildGame({ status: 'final' }), ...completeRegulation(buildGame()) };

function measureMinutes(log, playerId, attendance = []) {
  const time = measurePlayingTime({ game: FINAL_GAME, log, attendance }, FINAL_GAME).find(
    (entry) => entry.playerId === playerId,
  );
  return { played: time.playedMs / MINUTE_MS, present: time.presentMs / MINUTE_MS };
}

const REPLACE_P5 = buildEvent('sub', 'substitution', 'p11', { slotKey: 'M1', ...buildStamp(2, 8) });

test('a card on the bench adds no minutes', () => {
  const log = buildLog(REPLACE_P5, buildEvent('card', 'penalty', 'p5', buildStamp(3, 4)));
  expect(measureMinutes(log, 'p5').played).toBe(20);
});

test('time present ends at the departure', () => {
  const attendance = [{ ...createFullAttendance('p5'), departure: buildStamp(3, 0) }];
  expect(measureMinutes(buildLog(REPLACE_P5), 'p5', attendance).present).toBe(24);
});

test('a goalie change alone is not a record of substitutions', () => {
  expect(
    hasPlayingTime({
      game: FINAL_GAME,
      log: buildLog(buildEvent('e', 'goalie', 'p11', { slotKey: 'G1' })),
    }),
  ).toBe(false);
});

test('minutes are unknown if the clock did not run in a period', () => {
  expect(
    hasPlayingTime({
      game: { ...FINAL_GAME, endedPeriodsMs: [720_000, 0, 720_000] },
      log: buildLog(REPLACE_P5),
    }),
  ).toBe(false);
});

test('a substitution after a backward clock correction is not stamped before the last one', () => {
  expect(
    getSubstitutionStamp(buildGame({ period: 2, clockMs: 0 }), buildLog(REPLACE_P5), 0),
  ).toEqual(buildStamp(2, 8));
});

test('minutes add up to the time for which each slot was filled', () => {
  const substitution = fc.record({
    playerId: fc.option(fc.integer({ min: 1, max: 15 }).map((number) => `p${number}`)),
    slotKey: fc.constantFrom(...FINAL_GAME.slots.map(({ key }) => key)),
    minute: fc.nat(47),
  });
  const getStamp = (minute) => buildStamp(Math.floor(minute / 12) + 1, minute % 12);
  fc.assert(
    fc.property(fc.array(substitution, { maxLength: 30, size: 'max' }), (substitutions) => {
      const log = buildLog(
        ...substitutions.map(({ playerId, slotKey, minute }, index) =>
          buildEvent(`e${index}`, 'substitution', playerId, { slotKey, ...getStamp(minute) }),
        ),
      );
      const countOnField = (minute) =>
        new Set(
          Object.values(
            getOnField(
              FINAL_GAME,
              log.filter((event) => compareStamps(event, getStamp(minute)) <= 0),
            ),
          ),
        ).size;
      const times = measurePlayingTime({ game: FINAL_GAME, log, attendance: [] }, FINAL_GAME);
      expect(sumBy(times, ({ playedMs }) => playedMs) / MINUTE_MS).toBe(
        sumBy(range(48), countOnField),
      );
    }),
  );
});
