import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { createThemedStyles, useColors } from '@/hooks/use-theme';
import { getKindLabel } from '@/i18n/labels';
import type { Mode } from '@/lacrosse/formats';
import { EVENT_KIND_RULES, EVENT_KINDS, type EventKind } from '@/lacrosse/game';

const KINDS_PER_ROW = 3;

interface EventButtonsProps {
  control: 'button' | 'chip';
  mode: Mode;
  disabled: boolean;
  onPress: (kind: EventKind) => void;
}

const BUTTON_COLORS: Partial<Record<EventKind, [background: ColorName, foreground: ColorName]>> = {
  goal: ['ink', 'onInk'],
  oppgoal: ['negativeFill', 'negative'],
};

export function EventButtons({
  control,
  mode,
  disabled,
  onPress,
}: EventButtonsProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const colors = useColors();
  const isChip = control === 'chip';
  const rows = chunk(
    EVENT_KINDS.filter((kind) => EVENT_KIND_RULES[kind].control === control),
    KINDS_PER_ROW,
  );
  return (
    <>
      {rows.map((kinds) => (
        <View key={kinds[0]} style={styles.row}>
          {kinds.map((kind) => {
            const [background, foreground] = BUTTON_COLORS[kind] ?? [
              isChip ? 'surface' : 'fill',
              'ink',
            ];
            return (
              <Touchable
                key={kind}
                disabled={disabled}
                onPress={() => onPress(kind)}
                testID={`record-${kind}`}
                style={[styles.base, styles[control], { backgroundColor: colors[background] }]}
              >
                <AppText
                  variant={isChip ? 'label' : 'strong'}
                  color={foreground}
                  isCentered
                  maxFontSizeMultiplier={1.2}
                >
                  {getKindLabel(t, kind, mode)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.xs },
    base: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs },
    button: { height: 56, borderRadius: RADIUS.md },
    chip: {
      height: TOUCH_TARGET,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.outline,
    },
  }),
);
