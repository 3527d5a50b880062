import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'isRepeatable' | 'testID'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
      {...props}
    >
      <Icon name={icon} color={variant === 'filled' ? 'onInk' : 'ink'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
    filled: { backgroundColor: colors.ink },
    plain: {},
  }),
);
