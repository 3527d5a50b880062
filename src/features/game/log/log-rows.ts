import { applySubstitution, diffFields, type FieldChange, type MatchEvent } from '@/lacrosse/game';
import type { Assignments } from '@/lacrosse/lineup';

export interface LogRow {
  key: string;
  event: MatchEvent;
  /** Set for the header of a batch of substitutions, of which `event` is the first. */
  fieldChange?: FieldChange;
}

function groupSubstitutions(log: MatchEvent[]): MatchEvent[][] {
  const groups: MatchEvent[][] = [];
  for (const event of log) {
    const lastGroup = groups.at(-1);
    const continuesBatch =
      event.kind === 'substitution' &&
      lastGroup?.[0].kind === 'substitution' &&
      lastGroup[0].batchId === event.batchId;
    if (continuesBatch) lastGroup.push(event);
    else groups.push([event]);
  }
  return groups;
}

/** Lists the log newest first, folding each batch of substitutions unless its first id is expanded. */
export function buildLogRows(
  starters: Assignments,
  log: MatchEvent[],
  expandedIds: string[],
): LogRow[] {
  const rows: LogRow[] = [];
  let onField = starters;
  for (const group of groupSubstitutions(log)) {
    const [first] = group;
    const previousField = onField;
    onField = group.reduce(applySubstitution, onField);
    const isFoldable = first.kind === 'substitution';
    if (!isFoldable || expandedIds.includes(first.id))
      rows.push(...group.map((event) => ({ key: event.id, event })));
    if (isFoldable)
      rows.push({
        key: `fold-${first.id}`,
        event: first,
        fieldChange: diffFields(previousField, onField),
      });
  }
  return rows.reverse();
}
