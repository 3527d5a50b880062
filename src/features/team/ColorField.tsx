import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout-styles';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { JERSEY_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { createThemedStyles } from '@/hooks/use-theme';
import { parseHexColor } from '@/lib/color';

const SWATCH_NAMES = Object.keys(JERSEY_COLORS) as (keyof typeof JERSEY_COLORS)[];

/** Common kit colours, and a hex code for any other. */
export function ColorField({
  color,
  onChange,
}: {
  color: string;
  onChange: (color: string) => void;
}): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [typedText, setTypedText] = useState<string | null>(null);

  function selectSwatch(swatchColor: string): void {
    setTypedText(null);
    onChange(swatchColor);
  }

  function handleText(text: string): void {
    setTypedText(text);
    const parsedColor = parseHexColor(text);
    if (parsedColor) onChange(parsedColor);
  }

  const isInvalid = typedText !== null && parseHexColor(typedText) === null;
  const isTypedColorCurrent = typedText !== null && parseHexColor(typedText) === color;
  return (
    <>
      <View role="radiogroup" aria-label={t('uniform.colors')} style={layout.grid}>
        {SWATCH_NAMES.map((name) => {
          const isSelected = JERSEY_COLORS[name] === color;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`colors.${name}`)}
              onPress={() => selectSwatch(JERSEY_COLORS[name])}
              testID={`swatch-${name}`}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: JERSEY_COLORS[name] }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
      <TextField
        label={t('uniform.hexCode')}
        value={isInvalid || isTypedColorCurrent ? typedText : color}
        onChangeText={handleText}
        error={isInvalid ? t('uniform.invalidHex') : null}
        autoCapitalize="none"
        autoCorrect={false}
        testID="uniform-hex"
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cell: { width: '14.28%', minHeight: 48, alignItems: 'center', justifyContent: 'center' },
    ring: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
    selectedRing: { borderColor: colors.ink },
    swatch: {
      width: 34,
      height: 34,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.chartMuted,
    },
  }),
);
