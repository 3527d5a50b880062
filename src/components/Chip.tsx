import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout-styles';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<
  TouchableProps,
  'disabled' | 'isRepeatable' | 'testID' | 'style' | 'aria-label'
> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onInk' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={2} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      maxWidth: '100%',
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  }),
);
