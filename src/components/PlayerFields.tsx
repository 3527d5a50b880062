import { without } from 'es-toolkit/array';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTranslator } from '@/hooks/use-language';
import { describeViolation } from '@/i18n/labels';
import { ROLES } from '@/lacrosse/formats';
import { parseJerseyNumber, validateNumber, type PlayerDraft } from '@/lacrosse/roster';
import { toggleItem } from '@/lib/collections';

import { AlertText } from './AlertText';
import { Chip } from './Chip';
import { FormField } from './FormField';
import { layout } from './layout-styles';
import { NameField } from './NameField';
import { SegmentedControl } from './SegmentedControl';
import { Input } from './TextField';

export interface PlayerIdentity extends Pick<
  PlayerDraft,
  'id' | 'name' | 'position' | 'secondPositions'
> {
  /** As typed. */
  number: string;
}

interface PlayerFieldsProps {
  value: PlayerIdentity;
  onChange: (changes: Partial<PlayerIdentity>) => void;
  /** The players whose numbers are taken. */
  roster: Pick<PlayerDraft, 'id' | 'number'>[];
  isSubmitted: boolean;
  nameProps?: TextInputProps & { ref?: Ref<TextInput> };
}

/** Name, number and positions, as edited in the player form and in the import preview. */
export function PlayerFields({
  value,
  onChange,
  roster,
  isSubmitted,
  nameProps,
}: PlayerFieldsProps): ReactElement {
  const t = useTranslator();
  const { id, name, number, position, secondPositions } = value;
  const numberViolation = validateNumber(parseJerseyNumber(number), id, roster);
  const showsNumberError = numberViolation !== null && (isSubmitted || number !== '');
  return (
    <>
      <View style={layout.stack}>
        <View style={layout.columns}>
          <NameField
            label={t('common.name')}
            value={name}
            onChangeText={(text) => onChange({ name: text })}
            isSubmitted={isSubmitted}
            testID="player-name"
            containerStyle={layout.fill}
            {...nameProps}
          />
          <FormField label={t('player.number')} style={styles.number}>
            <Input
              label={t('player.number')}
              value={number}
              onChangeText={(text) => onChange({ number: text })}
              error={showsNumberError ? numberViolation : null}
              inputMode="numeric"
              selectTextOnFocus
              testID="player-number"
            />
          </FormField>
        </View>
        {showsNumberError && (
          <AlertText testID="player-number-error" style={styles.numberError}>
            {describeViolation(t, numberViolation)}
          </AlertText>
        )}
      </View>
      <FormField label={t('player.position')}>
        <SegmentedControl
          label={t('player.position')}
          options={ROLES}
          value={position}
          onChange={(role) =>
            onChange({ position: role, secondPositions: without(secondPositions, role) })
          }
          getLabel={(role) => t(`roles.${role}`)}
          testID="player-position"
        />
      </FormField>
      <FormField label={t('player.alsoPlays')}>
        <View style={layout.wrap}>
          {without(ROLES, position).map((role) => (
            <Chip
              key={role}
              role="checkbox"
              label={t(`roles.${role}`)}
              isSelected={secondPositions.includes(role)}
              onPress={() => onChange({ secondPositions: toggleItem(secondPositions, role) })}
              testID={`player-also-${role}`}
            />
          ))}
        </View>
      </FormField>
    </>
  );
}

const styles = StyleSheet.create({
  number: { width: 84 },
  numberError: { textAlign: 'right' },
});
