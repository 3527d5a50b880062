import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGameRecord, type GameRecord } from '@/hooks/use-games';

import { MissingRecordScreen } from './MissingRecordScreen';

/** Renders `children` with the record of the route's `gameId`. */
export function GameLoader({
  children,
}: {
  children: (record: GameRecord) => ReactElement;
}): ReactElement {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const record = useGameRecord(gameId);
  return record ? children(record) : <MissingRecordScreen isLoading={record === undefined} />;
}
