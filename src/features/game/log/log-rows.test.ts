import { buildEvent, buildLog } from '@test/support/builders';

import { buildLogRows } from './log-rows';

const STARTERS = { A1: 'p1', A2: 'p2' };
const LOG = buildLog(
  buildEvent('first', 'substitution', 'p3', { slotKey: 'A1' }),
  buildEvent('second', 'substitution', 'p1', { slotKey: 'A2', batchId: 'first' }),
  buildEvent('third', 'substitution', 'p4', { slotKey: 'A1' }),
);

test('each batch of substitutions folds into one row of who entered and left', () => {
  expect(buildLogRows(STARTERS, LOG, []).map(({ fieldChange }) => fieldChange)).toEqual([
    { enteringIds: ['p4'], leavingIds: ['p3'] },
    { enteringIds: ['p3'], leavingIds: ['p2'] },
  ]);
});

test('an expanded batch lists its events beneath its header', () => {
  expect(buildLogRows(STARTERS, LOG, ['first']).map(({ key }) => key)).toEqual([
    'fold-third',
    'fold-first',
    'second',
    'first',
  ]);
});
