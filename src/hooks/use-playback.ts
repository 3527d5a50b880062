import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { interpolatePoint, type Point } from '@/lib/geometry';

import { DRAG_THRESHOLD, type AnimatedViewStyle } from './use-gestures';

const STEP_DURATION_MS = 1600;

export interface Playback {
  /** From 0 to the step count. It changes on the UI thread, without rendering. */
  progress: SharedValue<number>;
  step: number;
  isPlaying: boolean;
  speed: number;
  togglePlaying: () => void;
  toggleSpeed: () => void;
  /** Pauses at `position`, which may be fractional. */
  seekTo: (position: number) => void;
}

export function usePlayback(stepCount: number): Playback {
  const progress = useSharedValue(0);
  const [reachedStep, setReachedStep] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [speed, setSpeed] = useState(1);

  useAnimatedReaction(
    // The first frame of a timing animation can undershoot its start value.
    () => Math.max(0, Math.floor(progress.get())),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setReachedStep, current);
    },
  );

  function seekTo(position: number): void {
    cancelAnimation(progress);
    progress.set(position);
    setReachedStep(Math.floor(position));
    setIsPlaying(false);
  }

  function playFrom(position: number, playSpeed: number): void {
    seekTo(position);
    setIsPlaying(true);
    // Reduced motion is applied per step in useTrackStyle; here it would skip to the end.
    const config = {
      duration: ((stepCount - position) * STEP_DURATION_MS) / playSpeed,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(stepCount, config, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(setIsPlaying, false);
      }),
    );
  }

  /** Resumes a pause inside a step, and otherwise plays from the beginning. */
  function togglePlaying(): void {
    const position = progress.get();
    if (isPlaying) seekTo(position);
    else playFrom(Number.isInteger(position) ? 0 : position, speed);
  }

  function toggleSpeed(): void {
    const newSpeed = speed === 1 ? 0.5 : 1;
    setSpeed(newSpeed);
    if (isPlaying) playFrom(progress.get(), newSpeed);
  }

  return {
    progress,
    step: Math.min(reachedStep, stepCount - 1),
    isPlaying,
    speed,
    togglePlaying,
    toggleSpeed,
    seekTo,
  };
}

/** Translates a view along `track`, which holds equidistant pixel positions for each step. */
export function useTrackStyle(progress: SharedValue<number>, track: Point[][]): AnimatedViewStyle {
  const prefersReducedMotion = useReducedMotion();
  return useAnimatedStyle(() => {
    const step = Math.min(Math.max(Math.floor(progress.get()), 0), track.length - 1);
    const fraction = Math.min(Math.max(progress.get() - step, 0), 1);
    const easedFraction = prefersReducedMotion
      ? Math.round(fraction)
      : fraction * fraction * (3 - 2 * fraction);
    const points = track[step];
    const position = easedFraction * (points.length - 1);
    const { x, y } = interpolatePoint(
      points[Math.floor(position)],
      points[Math.ceil(position)],
      position % 1,
    );
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
}

/** Scales a view horizontally to the completed fraction of the play. */
export function useProgressStyle(
  progress: SharedValue<number>,
  stepCount: number,
): AnimatedViewStyle {
  return useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(progress.get() / stepCount, 1) }],
  }));
}

/** A horizontal drag across a timeline of `width` pixels that sets the progress. */
export function useScrubGesture(
  { progress, seekTo }: Playback,
  stepCount: number,
  width: number,
): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      'worklet';
      progress.set(Math.min(Math.max(x / width, 0), 1) * stepCount);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(seekTo, progress.get());
    });
}
