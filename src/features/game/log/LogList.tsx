import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout-styles';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/constants/colors';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useAllPlayers } from '@/hooks/use-players';
import { createThemedStyles } from '@/hooks/use-theme';
import { describeFieldChange, formatStamp, getKindLabel } from '@/i18n/labels';
import type { Mode, Timing } from '@/lacrosse/formats';
import { getEventStamp, type EventKind, type MatchEvent } from '@/lacrosse/game';
import { toggleItem } from '@/lib/collections';

import { describeEventDetail } from './describe-event';
import { buildLogRows } from './log-rows';

const ROWS_PER_PAGE = 16;

const KIND_COLORS: Partial<Record<EventKind, ColorName>> = {
  goal: 'positive',
  oppgoal: 'negative',
  penalty: 'warning',
  substitution: 'inkMuted',
};

interface LogEntryProps {
  event: MatchEvent;
  /** Makes the entry the header of a batch of substitutions. */
  foldSummary?: string;
  mode: Mode;
  timing: Timing;
  disabled: boolean;
  onPress: (event: MatchEvent) => void;
}

export const LogEntry = memo(function LogEntry({
  event,
  foldSummary,
  mode,
  timing,
  disabled,
  onPress,
}: LogEntryProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const players = useAllPlayers();
  const stamp = getEventStamp(event);
  const color = KIND_COLORS[event.kind] ?? 'ink';
  const isFold = foldSummary !== undefined;
  return (
    <Touchable
      disabled={disabled && !isFold}
      onPress={() => onPress(event)}
      testID={isFold ? 'log-fold' : 'log-row'}
      style={styles.entry}
    >
      {stamp && (
        <AppText variant="detail" color="inkMuted" isTabular style={styles.stamp}>
          {formatStamp(t, timing, stamp)}
        </AppText>
      )}
      {foldSummary ? (
        <AppText variant="detail" style={layout.fill}>
          {foldSummary}
        </AppText>
      ) : (
        <AppText variant="detail" numberOfLines={2} style={layout.fill}>
          <AppText variant="label" color={color}>
            {getKindLabel(t, event.kind, mode)}
          </AppText>
          {isFold ? '' : `  ${describeEventDetail(t, event, players)}`}
        </AppText>
      )}
      <Icon name={isFold ? 'chevron-expand' : 'chevron-forward'} size={14} color="inkMuted" />
    </Touchable>
  );
});

interface LogListProps {
  record: GameRecord;
  onEdit: (event: MatchEvent) => void;
}

export function LogList({ record, onEdit }: LogListProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { mode, timing, starters } = record.game;
  const players = useAllPlayers();
  const isLocked = useIsModeLocked(record.game);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleFold = ({ id }: MatchEvent): void => setExpandedIds((ids) => toggleItem(ids, id));
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const rows = buildLogRows(starters, record.log, expandedIds);
  const hasEarlierRows = rows.length > rowLimit;
  const showEarlierRows = (): void => setRowLimit(rowLimit + ROWS_PER_PAGE);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (hasEarlierRows && isNearEnd) showEarlierRows();
  }

  // Not a FlatList, which renders every cell again when a row is added at the top.
  return (
    <ScrollView
      tabIndex={0}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      scrollEventThrottle={100}
      testID="log-list"
      contentContainerStyle={styles.list}
    >
      {rows.slice(0, rowLimit).map(({ key, event, fieldChange }) => (
        <LogEntry
          key={key}
          event={event}
          foldSummary={fieldChange && describeFieldChange(t, fieldChange, players)}
          mode={mode}
          timing={timing}
          disabled={isLocked}
          onPress={fieldChange ? toggleFold : onEdit}
        />
      ))}
      {rows.length === 0 && (
        <AppText variant="detail" color="inkMuted" isCentered style={styles.empty}>
          {t('game.emptyLog')}
        </AppText>
      )}
      {hasEarlierRows && (
        <Row title={t('game.showEarlier')} onPress={showEarlierRows} testID="log-earlier" />
      )}
    </ScrollView>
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
      paddingVertical: 2,
      borderBottomWidth: 1,
      borderColor: colors.fill,
    },
    stamp: { minWidth: 68 },
    empty: { margin: 'auto', padding: SPACE.lg },
  }),
);
