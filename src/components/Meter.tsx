import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

interface MeterProps {
  /** Each `fraction` is of the full width. */
  segments: { fraction: number; color?: string }[];
}

/** A horizontal bar. The caller states its value in text. */
export function Meter({ segments }: MeterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {segments.map(({ fraction, color }, index) => (
        <View
          key={index}
          style={[
            color ? { backgroundColor: color } : styles.segment,
            { width: `${fraction * 100}%` },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      height: 6,
      marginTop: SPACE.xs,
      borderRadius: RADIUS.pill,
      overflow: 'hidden',
      backgroundColor: colors.fill,
    },
    segment: { backgroundColor: colors.accent },
  }),
);
