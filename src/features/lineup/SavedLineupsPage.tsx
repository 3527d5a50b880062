import type { ReactElement } from 'react';

import { FieldThumbnail } from '@/components/field';
import { SavedItemsPage, useCloseSheet } from '@/components/sheet';
import { useLanguage, useTranslator } from '@/hooks/use-language';
import {
  useDeleteLineup,
  useOpenLineup,
  useSavedLineups,
  useSaveLineup,
  type WorkingLineup,
} from '@/hooks/use-lineups';
import { showToast } from '@/hooks/use-notices';
import { describeVariant } from '@/i18n/labels';
import { getFormationName } from '@/lacrosse/lineup';
import { joinDetails } from '@/lib/text';

export function SavedLineupsPage(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const lineups = useSavedLineups();
  const openLineup = useOpenLineup();
  const saveLineup = useSaveLineup();
  const deleteLineup = useDeleteLineup();
  const closeSheet = useCloseSheet();

  function handleOpened(name: string, replaced: WorkingLineup): void {
    closeSheet();
    showToast(t('lineup.opened', { name }), {
      label: t('common.undo'),
      onPress: () => openLineup(replaced),
    });
  }

  return (
    <SavedItemsPage
      title={t('lineup.savedLineups')}
      emptyMessage={t('lineup.noSavedLineups')}
      items={lineups}
      describeItem={({ formation }) =>
        joinDetails(getFormationName(formation, language), describeVariant(t, formation))
      }
      renderThumbnail={({ formation }) => (
        <FieldThumbnail variant={formation} width={40} dots={formation.slots} />
      )}
      onOpen={(lineup) =>
        openLineup(
          { ...lineup, sourceId: lineup.id },
          { onSuccess: (replaced) => handleOpened(lineup.name, replaced) },
        )
      }
      onSave={(lineup, onSuccess) => saveLineup(lineup, { onSuccess })}
      onDelete={({ id }, onSuccess) => deleteLineup(id, { onSuccess })}
    />
  );
}
