import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';

interface NumberCircleProps {
  value: number | string;
  isLarge?: boolean;
  isEmphasized?: boolean;
}

/** A single text node, because a picker mounts dozens at once. */
export function NumberCircle({ value, isLarge, isEmphasized }: NumberCircleProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.circle, isLarge && styles.large, isEmphasized && styles.emphasized]}
    >
      {value}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    circle: {
      ...TEXT_VARIANTS.strong,
      width: 36,
      lineHeight: 36,
      borderRadius: 18,
      overflow: 'hidden',
      textAlign: 'center',
      color: colors.ink,
      backgroundColor: colors.fill,
    },
    large: { ...TEXT_VARIANTS.title, width: 52, lineHeight: 52, borderRadius: 26 },
    emphasized: { color: colors.onInk, backgroundColor: colors.ink },
  }),
);
