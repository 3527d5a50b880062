import type { MatchEvent } from '@/lacrosse/game';

export type LogRow =
  | { key: string; event: MatchEvent; foldedCount?: undefined }
  /** The header of consecutive substitutions. `event` is the first of them. */
  | { key: string; event: MatchEvent; foldedCount: number };

/** Lists the log newest first, folding each run of substitutions unless its first id is expanded. */
export function buildLogRows(log: MatchEvent[], expandedIds: string[]): LogRow[] {
  const groups: MatchEvent[][] = [];
  for (const event of log) {
    const lastGroup = groups.at(-1);
    if (event.kind === 'substitution' && lastGroup?.[0].kind === 'substitution')
      lastGroup.push(event);
    else groups.push([event]);
  }
  return groups.reverse().flatMap((group): LogRow[] => {
    const [first] = group;
    const rows = group.map((event) => ({ key: event.id, event })).reverse();
    if (first.kind !== 'substitution') return rows;
    return [
      { key: `fold-${first.id}`, event: first, foldedCount: group.length },
      ...(expandedIds.includes(first.id) ? rows : []),
    ];
  });
}
