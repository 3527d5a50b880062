import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/use-language';
import { describePositions } from '@/i18n/labels';
import type { PlayerDraft } from '@/lacrosse/roster';

import { NumberCircle } from './NumberCircle';
import { Row, type RowProps } from './Row';

export function PlayerRow({
  player,
  ...props
}: Partial<RowProps> & { player: PlayerDraft }): ReactElement {
  const t = useTranslator();
  return (
    <Row
      leading={<NumberCircle value={player.number} />}
      title={player.name}
      subtitle={describePositions(t, player)}
      {...props}
    />
  );
}
