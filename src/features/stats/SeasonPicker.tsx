import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Sheet, SheetPage } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { useSeasonName } from '@/hooks/use-season-name';
import { useSeasonScope, useSelectSeason } from '@/hooks/use-stats';
import { useActiveTeam } from '@/hooks/use-teams';
import { truncateToWidth } from '@/lib/text';

const MAX_LABEL_WIDTH_EM = 9;

/** A plain label while the team has only one season. */
export function SeasonPicker(): ReactElement {
  const t = useTranslator();
  const { seasons } = useActiveTeam();
  const { seasonId } = useSeasonScope();
  const selectSeason = useSelectSeason();
  const [isOpen, setIsOpen] = useState(false);
  const label = truncateToWidth(useSeasonName(), MAX_LABEL_WIDTH_EM);

  function handleSelect(id: string | null): void {
    selectSeason(id);
    setIsOpen(false);
  }

  if (seasons.length === 1) return <Badge label={label} />;
  return (
    <>
      <Chip
        icon="chevron-down"
        label={label}
        onPress={() => setIsOpen(true)}
        testID="open-seasons"
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetPage title={t('season.title')}>
            <View>
              {[...seasons, { id: null, name: t('season.allTime') }].map(({ id, name }) => (
                <Row
                  key={String(id)}
                  role="radio"
                  title={name}
                  isChecked={id === seasonId}
                  onPress={() => handleSelect(id)}
                  testID="season-row"
                />
              ))}
            </View>
          </SheetPage>
        </Sheet>
      )}
    </>
  );
}
