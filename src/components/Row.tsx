import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { ROW_HEIGHT, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout-styles';
import { Touchable } from './Touchable';

const INDICATORS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['ellipse-outline', 'checkmark-circle'],
  button: ['chevron-forward', 'chevron-forward'],
} as const;

export interface RowProps {
  title: string;
  subtitle?: string;
  color?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron or check mark. */
  trailing?: ReactNode;
  /** Content beneath the subtitle. */
  children?: ReactNode;
  /** A separate control beside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  role?: keyof typeof INDICATORS;
  isChecked?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  color,
  icon,
  leading,
  trailing,
  children,
  action,
  onPress,
  role = 'button',
  isChecked,
  disabled,
  testID,
}: RowProps): ReactElement {
  const styles = useStyles();
  const indicator = onPress && (
    <Icon
      name={INDICATORS[role][isChecked ? 1 : 0]}
      size={role === 'button' ? 16 : 24}
      color={isChecked ? 'ink' : 'inkMuted'}
    />
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={layout.fill}>
        <AppText variant="strong" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="inkMuted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing === undefined ? indicator : trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={isChecked}
          onPress={onPress}
          disabled={disabled}
          testID={testID}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View testID={testID} style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      borderBottomWidth: 1,
      borderColor: colors.fill,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: ROW_HEIGHT,
      paddingVertical: SPACE.sm,
    },
  }),
);
