import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { layout } from './layout-styles';
import { SectionLabel } from './SectionLabel';

interface CardProps {
  title?: string;
  children: ReactNode;
}

export function Card({
  title,
  accessory,
  children,
}: CardProps & { accessory?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded]}>
      {title ? (
        <View style={styles.header}>
          <SectionLabel text={title} />
          {accessory}
        </View>
      ) : null}
      {children}
    </View>
  );
}

/** A card of rows, with its title above it. */
export function RowGroup({ title, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.stack}>
      {title ? <SectionLabel text={title} /> : null}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      borderColor: colors.outline,
      overflow: 'hidden',
    },
    padded: { padding: SPACE.lg, gap: SPACE.md },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACE.sm,
    },
    // The negative margin clips the divider of the last row.
    rows: { paddingHorizontal: SPACE.lg, marginBottom: -1 },
  }),
);
