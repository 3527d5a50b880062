import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';

interface DockActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  testID: string;
}

export function DockAction({
  icon,
  label,
  onPress,
  isPrimary,
  testID,
}: DockActionProps): ReactElement {
  const colors = useColors();
  const color = isPrimary ? 'onInk' : 'ink';
  return (
    <Touchable
      onPress={onPress}
      testID={testID}
      style={[styles.action, { backgroundColor: isPrimary ? colors.ink : colors.fill }]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minHeight: 48,
    borderRadius: RADIUS.md,
  },
});
