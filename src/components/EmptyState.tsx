import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

import { AppText } from './AppText';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The controls that lead out of the empty state. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="inkMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  message: { maxWidth: 320 },
  actions: {
    width: 240,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.sm,
  },
});
