import { buildEvent, buildLog } from '@test/support/builders';

import { findRemovableBatchId } from './undo';

test('a goal of a score-only result is not removable', () => {
  const log = buildLog(buildEvent('goal', 'goal', null, { period: null, clockMs: null }));
  expect(findRemovableBatchId(log)).toBeNull();
});

test('a substitution is removable when the log has nothing else', () => {
  const log = buildLog(buildEvent('change', 'substitution', 'p11', { slotKey: 'G1' }));
  expect(findRemovableBatchId(log)).toBe('change');
});
