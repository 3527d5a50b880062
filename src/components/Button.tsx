import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: ['ink', 'onInk'],
  secondary: ['fill', 'ink'],
  destructive: ['negativeFill', 'negative'],
} as const;

interface ButtonProps extends Pick<TouchableProps, 'disabled' | 'testID' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  style,
  ...props
}: ButtonProps): ReactElement {
  const [background, foreground] = COLORS_BY_VARIANT[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor }, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="strong" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
