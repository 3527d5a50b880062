import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';

import { AlertText } from './AlertText';
import { TONE_COLORS, type Tone } from './Badge';
import { Icon } from './Icon';
import { layout } from './layout-styles';

interface CalloutProps {
  message: string;
  tone?: Tone;
  testID?: string;
  children?: ReactNode;
}

export function Callout({
  message,
  tone = 'warning',
  testID,
  children,
}: CalloutProps): ReactElement {
  const [background, foreground] = TONE_COLORS[tone];
  return (
    <View testID={testID} style={[styles.callout, { backgroundColor: useColors()[background] }]}>
      <View style={layout.row}>
        <Icon name="alert-circle-outline" color={foreground} />
        <AlertText variant="label" color={foreground} style={layout.fill}>
          {message}
        </AlertText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.md },
});
