import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Deferred } from '@/components/Deferred';
import { Jersey } from '@/components/field';
import { FormField } from '@/components/FormField';
import { layout } from '@/components/layout-styles';
import { OptionTile } from '@/components/OptionTile';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDiscardGuard } from '@/components/sheet';
import { SPACE } from '@/constants/layout';
import { useDraft } from '@/hooks/use-draft';
import { useTranslator } from '@/hooks/use-language';
import { useSaveUniform, useTeam } from '@/hooks/use-teams';
import { createThemedStyles } from '@/hooks/use-theme';
import { PATTERNS, UNIFORM_PRESETS, type Uniform } from '@/lacrosse/uniform';

import { ColorField } from './ColorField';

const COLOR_KEYS = ['primary', 'secondary', 'numberColor'] as const;
const PREVIEW_NUMBER = 22;

interface JerseyOptionProps {
  uniform: Uniform;
  label: string;
  isSelected: boolean;
  onSelect: (uniform: Uniform) => void;
  testID: string;
}

function JerseyOption({ uniform, onSelect, ...props }: JerseyOptionProps): ReactElement {
  return (
    <OptionTile {...props} onPress={() => onSelect(uniform)}>
      <Jersey uniform={uniform} size={48} />
    </OptionTile>
  );
}

export function UniformScreen(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const team = useTeam();
  const saveUniform = useSaveUniform();
  const { draft, updateDraft, isEdited } = useDraft(() => team.uniform);
  const { discardPrompt, leaveScreen } = useDiscardGuard(isEdited);
  const [colorKey, setColorKey] = useState<(typeof COLOR_KEYS)[number]>('primary');

  return (
    <Screen
      title={t('uniform.title')}
      body="form"
      banner={
        <View accessible role="img" aria-label={t('uniform.preview')} style={styles.preview}>
          <Jersey uniform={draft} size={132} label={PREVIEW_NUMBER} />
        </View>
      }
      dock={
        <Button
          label={t('common.save')}
          onPress={() => saveUniform(draft, { onSuccess: () => leaveScreen() })}
          testID="uniform-save"
        />
      }
    >
      <FormField label={t('uniform.presets')}>
        <View role="radiogroup" style={layout.grid}>
          {UNIFORM_PRESETS.map((preset) => (
            <JerseyOption
              key={preset.presetKey}
              uniform={preset}
              label={t(`uniform.presetNames.${preset.presetKey}`)}
              isSelected={preset.presetKey === draft.presetKey}
              onSelect={updateDraft}
              testID={`preset-${preset.presetKey}`}
            />
          ))}
        </View>
      </FormField>
      <Deferred>
        <FormField label={t('uniform.pattern')}>
          <View role="radiogroup" style={layout.grid}>
            {PATTERNS.map((pattern) => (
              <JerseyOption
                key={pattern}
                uniform={{ ...draft, pattern, presetKey: null }}
                label={t(`uniform.patterns.${pattern}`)}
                isSelected={pattern === draft.pattern}
                onSelect={updateDraft}
                testID={`pattern-${pattern}`}
              />
            ))}
          </View>
        </FormField>
        <FormField label={t('uniform.colors')}>
          <SegmentedControl
            label={t('uniform.colors')}
            options={COLOR_KEYS}
            value={colorKey}
            onChange={setColorKey}
            getLabel={(key) => t(`uniform.${key}`)}
            testID="uniform-color"
          />
        </FormField>
        <ColorField
          key={colorKey}
          color={draft[colorKey]}
          onChange={(color) => updateDraft({ [colorKey]: color, presetKey: null })}
        />
      </Deferred>
      {discardPrompt}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    preview: { alignItems: 'center', paddingVertical: SPACE.sm, backgroundColor: colors.fill },
  }),
);
