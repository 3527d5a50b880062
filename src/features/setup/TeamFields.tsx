import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldThumbnail } from '@/components/field';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout-styles';
import { NameField } from '@/components/NameField';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { createThemedStyles } from '@/hooks/use-theme';
import { MODES } from '@/lacrosse/formats';

import type { TeamForm } from './use-team-form';

export function TeamFields({ form }: { form: TeamForm }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { draft, updateDraft, isSubmitted } = form;
  return (
    <>
      <NameField
        label={t('team.name')}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        isSubmitted={isSubmitted}
        testID="setup-name"
      />
      <FormField label={t('team.mode')}>
        <View role="radiogroup" aria-label={t('team.mode')} style={layout.row}>
          {MODES.map((mode) => {
            const isSelected = mode === draft.mode;
            return (
              <Touchable
                key={mode}
                role="radio"
                aria-checked={isSelected}
                onPress={() => updateDraft({ mode })}
                testID={`setup-mode-${mode}`}
                style={[layout.row, styles.card, isSelected && styles.selected]}
              >
                <FieldThumbnail variant={{ mode, format: draft.format }} width={56} />
                <View style={[layout.fill, layout.center, layout.stack]}>
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={22}
                    color={isSelected ? 'ink' : 'inkMuted'}
                  />
                  <AppText variant="strong" maxFontSizeMultiplier={1.1}>
                    {t(`modes.${mode}`)}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </FormField>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      flex: 1,
      padding: SPACE.sm,
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    selected: { borderColor: colors.ink, backgroundColor: colors.surfaceMuted },
  }),
);
