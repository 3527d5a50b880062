import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { FigureGrid } from './Figure';

const RECORD_KINDS = ['players', 'events', 'results', 'lineups', 'boards'] as const;

/** What a deletion removes, or what a backup holds. */
export function RecordCounts({
  counts,
}: {
  counts: Partial<Record<(typeof RECORD_KINDS)[number], number>>;
}): ReactElement {
  const { t } = useTranslation();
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
