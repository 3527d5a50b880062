import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AfterFirstFocus } from '@/components/AfterFirstFocus';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useProgressStyle, useScrubGesture, type Playback } from '@/hooks/use-playback';
import { createThemedStyles } from '@/hooks/use-theme';
import { MAX_STEP_COUNT } from '@/lacrosse/board';

interface StepBarProps {
  stepCount: number;
  playback: Playback;
  onAddStep: () => void;
  onEditStep: () => void;
}

/** A tap selects a step; a drag scrubs through the play. */
function Timeline({
  stepCount,
  playback,
}: Pick<StepBarProps, 'stepCount' | 'playback'>): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [size, measureProps] = useLayoutSize();
  const scrubGesture = useScrubGesture(playback, stepCount, size?.width ?? 1);
  const progressStyle = useProgressStyle(playback.progress, stepCount);
  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        collapsable={false}
        role="radiogroup"
        {...measureProps}
        testID="step-timeline"
        style={styles.timeline}
      >
        {range(stepCount).map((step) => (
          <Touchable
            key={step}
            role="radio"
            aria-checked={step === playback.step}
            aria-label={t('board.step', { number: step + 1 })}
            onPress={() => playback.seekTo(step)}
            testID={`step-${step + 1}`}
            style={[styles.step, step === playback.step && styles.currentStep]}
          >
            <AppText variant={stepCount > 8 ? 'caption' : 'label'} maxFontSizeMultiplier={1.1}>
              {stepCount === 1 ? t('board.step', { number: 1 }) : step + 1}
            </AppText>
          </Touchable>
        ))}
        <Animated.View style={[styles.progress, progressStyle]} />
      </View>
    </GestureDetector>
  );
}

export function StepBar({
  stepCount,
  playback,
  onAddStep,
  onEditStep,
}: StepBarProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { isPlaying, speed } = playback;
  return (
    <View style={styles.bar}>
      <IconButton
        variant="plain"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'board.pause' : 'board.play')}
        onPress={playback.togglePlaying}
        testID="step-play"
      />
      <Touchable
        role="switch"
        aria-checked={speed < 1}
        aria-label={t('board.halfSpeed')}
        onPress={playback.toggleSpeed}
        testID="step-speed"
        style={styles.speed}
      >
        <AppText variant="label" maxFontSizeMultiplier={1.2}>{`${speed}×`}</AppText>
      </Touchable>
      <AfterFirstFocus>
        <Timeline stepCount={stepCount} playback={playback} />
      </AfterFirstFocus>
      <IconButton
        variant="plain"
        icon="add"
        label={t('board.addStep')}
        disabled={stepCount >= MAX_STEP_COUNT}
        onPress={onAddStep}
        testID="step-add"
      />
      <IconButton
        variant="plain"
        icon="create-outline"
        label={t('board.editStep')}
        onPress={onEditStep}
        testID="step-edit"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: SPACE.xs,
      backgroundColor: colors.surfaceMuted,
    },
    speed: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    timeline: { flex: 1, flexDirection: 'row' },
    step: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.md,
      borderTopWidth: 6,
      borderBottomWidth: 6,
      borderColor: colors.surfaceMuted,
    },
    currentStep: { backgroundColor: colors.outline },
    progress: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: 3,
      backgroundColor: colors.accent,
      transformOrigin: 'left',
    },
  }),
);
