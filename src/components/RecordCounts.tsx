import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/use-language';

import { Card } from './Card';
import { FigureGrid } from './Figure';

const RECORD_KINDS = ['players', 'events', 'results', 'lineups', 'boards'] as const;

/** What a deletion removes, or what a backup holds. */
export function RecordCounts({
  counts,
}: {
  counts: Partial<Record<(typeof RECORD_KINDS)[number], number>>;
}): ReactElement {
  const t = useTranslator();
  const figures = RECORD_KINDS.flatMap((kind) =>
    counts[kind] === undefined
      ? []
      : { label: t(`recordKinds.${kind}`), value: counts[kind], testID: `count-${kind}` },
  );
  return (
    <Card>
      <FigureGrid figures={figures} />
    </Card>
  );
}
