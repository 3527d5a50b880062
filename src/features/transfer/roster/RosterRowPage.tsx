import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { PlayerFields, type PlayerIdentity } from '@/components/PlayerFields';
import { SheetPage } from '@/components/sheet';
import { useDraft } from '@/hooks/use-draft';
import { useTranslator } from '@/hooks/use-language';
import { validateName } from '@/lacrosse/names';
import {
  findFreeNumber,
  parseJerseyNumber,
  validateNumber,
  type PlayerDraft,
} from '@/lacrosse/roster';
import type { PreviewRow } from '@/lacrosse/roster-import';

interface RosterRowPageProps {
  row: PreviewRow;
  /** The roster and the ticked rows. */
  numberHolders: PlayerDraft[];
  onSave: (player: PlayerDraft) => void;
}

export function RosterRowPage({
  row: { player, isSelected, sourceNumber },
  numberHolders,
  onSave,
}: RosterRowPageProps): ReactElement {
  const t = useTranslator();
  const { draft, updateDraft } = useDraft<PlayerIdentity>(() => {
    const initialNumber = isSelected
      ? player.number
      : (sourceNumber ?? findFreeNumber(numberHolders.map(({ number }) => number)));
    return { ...player, number: String(initialNumber ?? '') };
  });
  const number = parseJerseyNumber(draft.number);
  const isValid =
    number !== null &&
    !validateName(draft.name) &&
    !validateNumber(number, draft.id, numberHolders);
  return (
    <SheetPage
      title={t('player.edit')}
      footer={
        <Button
          label={t('common.done')}
          disabled={!isValid}
          onPress={() => isValid && onSave({ ...player, ...draft, number })}
          testID="import-row-save"
        />
      }
    >
      <PlayerFields value={draft} onChange={updateDraft} roster={numberHolders} isSubmitted />
    </SheetPage>
  );
}
