import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

interface NumberCircleProps {
  value: number | string;
  isLarge?: boolean;
  isEmphasized?: boolean;
}

export function NumberCircle({ value, isLarge, isEmphasized }: NumberCircleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isLarge && styles.large, isEmphasized && styles.emphasized]}>
      <AppText
        variant={isLarge ? 'title' : 'strong'}
        color={isEmphasized ? 'onInk' : 'ink'}
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    circle: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.fill,
    },
    large: { width: 52, height: 52 },
    emphasized: { backgroundColor: colors.ink },
  }),
);
