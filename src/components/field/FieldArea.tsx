import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Size } from '@/lib/geometry';

/** Fills the available space with the apron colour, and renders `children` once it is measured. */
export function FieldArea({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, measureProps] = useLayoutSize();
  return (
    <View {...measureProps} testID="field-area" style={styles.area}>
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, backgroundColor: FIXED_COLORS.apron },
});
