import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import type { GameResult } from '@/lacrosse/game';

import { AppText } from './AppText';

export const TONE_COLORS = {
  neutral: ['fill', 'ink'],
  positive: ['positiveFill', 'positive'],
  negative: ['negativeFill', 'negative'],
  warning: ['warningFill', 'warning'],
} as const;

export type Tone = keyof typeof TONE_COLORS;

export const RESULT_TONES: Record<GameResult, Tone> = {
  win: 'positive',
  draw: 'neutral',
  loss: 'negative',
};

interface BadgeProps {
  label: string;
  tone?: Tone;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', testID }: BadgeProps): ReactElement {
  const [background, foreground] = TONE_COLORS[tone];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <AppText variant="label" color={foreground} isTabular isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
});
