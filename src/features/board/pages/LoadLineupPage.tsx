import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldThumbnail } from '@/components/field';
import { Row } from '@/components/Row';
import { SheetPage } from '@/components/sheet';
import { useLanguage, useTranslator } from '@/hooks/use-language';
import { useSavedLineups, useWorkingLineup } from '@/hooks/use-lineups';
import { describeVariant } from '@/i18n/labels';
import { getFormationName } from '@/lacrosse/lineup';
import { joinDetails } from '@/lib/text';

import type { BoardEditor } from '../use-board-editor';
import { usePlaceLineup } from './use-place-lineup';

export function LoadLineupPage({
  editor,
  onBack,
}: {
  editor: BoardEditor;
  onBack: () => void;
}): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const working = useWorkingLineup();
  const saved = useSavedLineups() ?? [];
  const placeLineup = usePlaceLineup(editor);
  const lineups = working
    ? [{ ...working, id: 'working', name: t('game.currentLineup') }, ...saved]
    : saved;
  return (
    <SheetPage title={t('board.loadLineup')} onBack={onBack}>
      <View>
        {lineups.map((lineup) => (
          <Row
            key={lineup.id}
            leading={
              <FieldThumbnail variant={lineup.formation} width={40} dots={lineup.formation.slots} />
            }
            title={lineup.name}
            subtitle={joinDetails(
              getFormationName(lineup.formation, language),
              describeVariant(t, lineup.formation),
            )}
            onPress={() => placeLineup(lineup, 'ours')}
            testID="load-lineup-row"
          />
        ))}
      </View>
    </SheetPage>
  );
}
