import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

import { AppText } from './AppText';

export function LegendItem({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="detail" color="inkMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
