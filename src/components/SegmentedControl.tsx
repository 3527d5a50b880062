import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './ChipGroup';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Required inside a row: Yoga gives a container with growing children all available width. */
  isCompact?: boolean;
}

/** A single choice among up to four short options. `label` is for screen readers only. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  getLabel,
  testID,
  isCompact,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          testID={testID && `${testID}-${option}`}
          style={[
            styles.segment,
            !isCompact && styles.growing,
            option === value && styles.selected,
          ]}
        >
          <AppText
            variant="label"
            color={option === value ? 'onInk' : 'ink'}
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: colors.fill },
    growing: { flexGrow: 1, flexShrink: 1 },
    segment: {
      justifyContent: 'center',
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 8,
      borderRadius: RADIUS.md,
      borderWidth: 3,
      borderColor: colors.fill,
    },
    selected: { backgroundColor: colors.ink },
  }),
);
