import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormationPicker } from '@/components/field';
import { layout } from '@/components/layout-styles';
import { PlayerGrid } from '@/components/PlayerGrid';
import { SegmentedControl } from '@/components/SegmentedControl';
import { NamePage, SheetPage } from '@/components/sheet';
import { useFormations } from '@/hooks/use-formations';
import { useTranslator } from '@/hooks/use-language';
import { useRoster } from '@/hooks/use-players';
import {
  createPlayerTemplate,
  listPieces,
  SIDES,
  type PieceTemplate,
  type Side,
} from '@/lacrosse/board';
import { ROLES } from '@/lacrosse/formats';

import type { BoardEditor } from '../use-board-editor';
import { usePlaceLineup } from './use-place-lineup';

export function TokensPage({
  editor,
  onSelect,
}: {
  editor: BoardEditor;
  onSelect: (template: PieceTemplate) => void;
}): ReactElement {
  const t = useTranslator();
  const roster = useRoster();
  const formations = useFormations(editor.draft);
  const placeLineup = usePlaceLineup(editor);
  const [side, setSide] = useState<Side>('ours');
  const [page, setPage] = useState<'tokens' | 'formations' | 'text'>('tokens');
  const showTokens = (): void => setPage('tokens');

  if (page === 'text')
    return (
      <NamePage
        title={t('board.textLabel')}
        label={t('board.text')}
        initialName=""
        onSave={(label) => onSelect({ kind: 'text', label })}
        onBack={showTokens}
      />
    );
  if (page === 'formations') {
    return (
      <SheetPage
        title={t('lineup.formations')}
        subtitle={t(`board.sides.${side}`)}
        onBack={showTokens}
      >
        <FormationPicker
          formations={formations}
          onSelect={(formation) => placeLineup({ formation, assignments: {} }, side)}
        />
      </SheetPage>
    );
  }
  return (
    <SheetPage title={t('board.addTokens')}>
      <SegmentedControl
        label={t('board.addTokens')}
        options={SIDES}
        value={side}
        onChange={setSide}
        getLabel={(option) => t(`board.sides.${option}`)}
        testID="side"
      />
      <View style={layout.wrap}>
        {ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`roles.${role}`)}
            onPress={() => onSelect({ kind: 'token', label: role, side })}
            testID={`token-${role}`}
          />
        ))}
      </View>
      <View style={layout.wrap}>
        <Chip
          icon="apps-outline"
          label={t('board.wholeFormation')}
          onPress={() => setPage('formations')}
          testID="token-formation"
        />
        <Chip
          icon="text-outline"
          label={t('board.textLabel')}
          onPress={() => setPage('text')}
          testID="token-text"
        />
      </View>
      {side === 'ours' && (
        <PlayerGrid
          players={roster}
          emphasizedIds={listPieces(editor.draft).map(({ playerId }) => playerId)}
          onPick={(player) => onSelect(createPlayerTemplate(player))}
        />
      )}
    </SheetPage>
  );
}
