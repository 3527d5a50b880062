import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout-styles';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/constants/colors';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { GameRecord } from '@/hooks/use-games';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useAllPlayers } from '@/hooks/use-players';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatStamp, getKindLabel } from '@/i18n/labels';
import type { Mode, Timing } from '@/lacrosse/formats';
import { getEventStamp, type EventKind, type MatchEvent } from '@/lacrosse/game';
import { toggleItem } from '@/lib/collections';

import { describeEventDetail } from './describe-event';
import { buildLogRows } from './log-rows';

const KIND_COLORS: Partial<Record<EventKind, ColorName>> = {
  goal: 'positive',
  oppgoal: 'negative',
  penalty: 'warning',
  substitution: 'inkMuted',
};

interface LogEntryProps {
  event: MatchEvent;
  foldedCount?: number;
  mode: Mode;
  timing: Timing;
  disabled: boolean;
  onPress: (event: MatchEvent) => void;
}

export function LogEntry({
  event,
  foldedCount,
  mode,
  timing,
  disabled,
  onPress,
}: LogEntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const players = useAllPlayers();
  const stamp = getEventStamp(event);
  const color = KIND_COLORS[event.kind] ?? 'ink';
  return (
    <Touchable
      disabled={disabled && !foldedCount}
      onPress={() => onPress(event)}
      testID={foldedCount ? 'log-fold' : 'log-row'}
      style={styles.entry}
    >
      {stamp && (
        <AppText variant="detail" color="inkMuted" isTabular style={styles.stamp}>
          {formatStamp(t, timing, stamp)}
        </AppText>
      )}
      <AppText variant="detail" numberOfLines={2} style={layout.fill}>
        <AppText variant="label" color={color}>
          {foldedCount
            ? t('game.substitutionCount', { count: foldedCount })
            : getKindLabel(t, event.kind, mode)}
        </AppText>
        {foldedCount ? '' : `  ${describeEventDetail(t, event, players)}`}
      </AppText>
      <Icon name={foldedCount ? 'chevron-expand' : 'chevron-forward'} size={14} color="inkMuted" />
    </Touchable>
  );
}

interface LogListProps {
  record: GameRecord;
  onEdit: (event: MatchEvent) => void;
}

export function LogList({ record, onEdit }: LogListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mode, timing } = record.game;
  const isLocked = useIsModeLocked(record.game);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleFold = ({ id }: MatchEvent): void => setExpandedIds((ids) => toggleItem(ids, id));
  return (
    <FlatList
      data={buildLogRows(record.log, expandedIds)}
      windowSize={3}
      tabIndex={0}
      testID="log-list"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <AppText variant="detail" color="inkMuted" isCentered style={styles.empty}>
          {t('game.emptyLog')}
        </AppText>
      }
      renderItem={({ item }) => (
        <LogEntry
          event={item.event}
          foldedCount={item.foldedCount}
          mode={mode}
          timing={timing}
          disabled={isLocked}
          onPress={item.foldedCount ? toggleFold : onEdit}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    list: { flexGrow: 1, paddingHorizontal: SPACE.lg },
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      minHeight: TOUCH_TARGET,
      borderBottomWidth: 1,
      borderColor: colors.fill,
    },
    stamp: { minWidth: 68 },
    empty: { margin: 'auto', padding: SPACE.lg },
  }),
);
