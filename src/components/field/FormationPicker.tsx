import { groupBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage, useTranslator } from '@/hooks/use-language';
import { FORMATION_GROUPS, getFormationName, type Formation } from '@/lacrosse/lineup';

import { layout } from '../layout-styles';
import { OptionTile } from '../OptionTile';
import { SectionLabel } from '../SectionLabel';
import { FieldThumbnail } from './FieldThumbnail';

interface FormationPickerProps {
  formations: Formation[];
  selectedId?: string;
  onSelect: (formation: Formation) => void;
}

/** Thumbnails grouped by line. */
export function FormationPicker({
  formations,
  selectedId,
  onSelect,
}: FormationPickerProps): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const formationsByGroup = groupBy(formations, ({ group }) => group);
  return (
    <>
      {FORMATION_GROUPS.filter((group) => group in formationsByGroup).map((group) => (
        <View key={group} style={layout.stack}>
          <SectionLabel text={t(`lineup.groups.${group}`)} />
          <View role="radiogroup" style={layout.grid}>
            {formationsByGroup[group].map((formation) => (
              <OptionTile
                key={formation.id}
                label={getFormationName(formation, language)}
                isSelected={formation.id === selectedId}
                onPress={() => onSelect(formation)}
                testID="formation-option"
              >
                <FieldThumbnail variant={formation} width={64} dots={formation.slots} />
              </OptionTile>
            ))}
          </View>
        </View>
      ))}
    </>
  );
}
