import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '@/components/AlertText';
import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout-styles';
import { Input } from '@/components/TextField';
import { TOUCH_TARGET } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { useColors } from '@/hooks/use-theme';
import { MAX_ATTRIBUTE, MIN_ATTRIBUTE, type Attribute } from '@/lacrosse/roster';

import { parseAttribute } from './player-form';

interface AttributeFieldProps {
  attribute: Attribute;
  text: string;
  onChange: (changes: Partial<Record<Attribute, string>>) => void;
}

export function AttributeField({ attribute, text, onChange }: AttributeFieldProps): ReactElement {
  const t = useTranslator();
  const colors = useColors();
  const label = t(`attributes.${attribute}`);
  const value = parseAttribute(text);
  const sliderValue = value ?? MIN_ATTRIBUTE;
  const error = value === null ? t('errors.attributeOutOfRange') : null;
  return (
    <View>
      <View style={layout.row}>
        <AppText variant="label" style={styles.label} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        {/* The number field is the accessible control for the same value. */}
        <View aria-hidden style={layout.fill}>
          <Slider
            minimumValue={MIN_ATTRIBUTE}
            maximumValue={MAX_ATTRIBUTE}
            step={1}
            value={sliderValue}
            onValueChange={(newValue) =>
              newValue !== sliderValue && onChange({ [attribute]: String(Math.round(newValue)) })
            }
            tapToSeek
            minimumTrackTintColor={colors.ink}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.ink}
            style={styles.slider}
          />
        </View>
        <Input
          label={label}
          value={text}
          onChangeText={(newText) => onChange({ [attribute]: newText })}
          error={error}
          inputMode="numeric"
          selectTextOnFocus
          testID={`player-${attribute}`}
          style={styles.input}
        />
      </View>
      {error && <AlertText>{error}</AlertText>}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { width: 72 },
  slider: { height: TOUCH_TARGET },
  input: { width: 56, minHeight: TOUCH_TARGET, paddingHorizontal: 0, textAlign: 'center' },
});
