const HISTORY_LIMIT = 100;

/** Undo and redo stacks of immutable snapshots. */
export interface History<Snapshot> {
  past: Snapshot[];
  present: Snapshot;
  future: Snapshot[];
}

/** Pushing the current snapshot is a no-op, which preserves the redo stack. */
export function pushSnapshot<Snapshot>(
  history: History<Snapshot>,
  snapshot: Snapshot,
): History<Snapshot> {
  if (snapshot === history.present) return history;
  return {
    past: [...history.past, history.present].slice(-HISTORY_LIMIT),
    present: snapshot,
    future: [],
  };
}

export function undoSnapshot<Snapshot>(history: History<Snapshot>): History<Snapshot> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoSnapshot<Snapshot>(history: History<Snapshot>): History<Snapshot> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
