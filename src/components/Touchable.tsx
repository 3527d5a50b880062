import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { consumeSecondTap, trackTouchEnd, trackTouchStart } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** For a control that is meant to be tapped in quick succession. Others ignore a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button with pressed and disabled feedback, and no appearance of its own. */
export function Touchable({
  onPress,
  isRepeatable,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  // Stable, so that a new `onPress` alone does not render the Pressable again.
  const handlePress = useLatestCallback(() => {
    if (!consumeSecondTap() || isRepeatable) onPress();
  });

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onTouchStart={trackTouchStart}
      onTouchEnd={trackTouchEnd}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
