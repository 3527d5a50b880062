import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  testID: string;
  /** The picture above the label. */
  children: ReactNode;
}

/** One option of a four-column picture picker. */
export function OptionTile({
  label,
  isSelected,
  onPress,
  testID,
  children,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      testID={testID}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {children}
      <AppText variant="caption" isCentered numberOfLines={3} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      width: '25%',
      alignItems: 'center',
      gap: SPACE.xs,
      paddingVertical: 6,
      paddingHorizontal: 2,
      borderRadius: RADIUS.md,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selected: { borderColor: colors.ink, backgroundColor: colors.surfaceMuted },
  }),
);
