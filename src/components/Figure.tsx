import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

import { AppText } from './AppText';
import { layout } from './layout-styles';

interface FigureProps {
  label: string;
  value: string | number;
  testID?: string;
}

export function Figure({
  label,
  value,
  testID,
  isCompact,
}: FigureProps & { isCompact?: boolean }): ReactElement {
  return (
    <View accessible style={isCompact ? styles.gridCell : layout.fill}>
      <AppText
        variant={isCompact ? 'heading' : 'figure'}
        testID={testID}
        maxFontSizeMultiplier={1.2}
      >
        {value}
      </AppText>
      <AppText variant="detail" color="inkMuted" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

export function FigureGrid({ figures }: { figures: FigureProps[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} isCompact />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  gridCell: { width: '33.3%', paddingRight: SPACE.xs },
});
