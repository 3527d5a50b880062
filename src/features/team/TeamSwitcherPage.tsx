import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Jersey } from '@/components/field';
import { Row } from '@/components/Row';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { useSwitchTeam, useTeam, useTeamList } from '@/hooks/use-teams';
import { describeVariant } from '@/i18n/labels';

export function TeamSwitcherPage(): ReactElement {
  const t = useTranslator();
  const activeTeam = useTeam();
  const teams = useTeamList();
  const closeSheet = useCloseSheet();
  const switchTeam = useSwitchTeam();

  function selectTeam(teamId: string): void {
    switchTeam(teamId);
    closeSheet();
  }

  function openNewTeam(): void {
    closeSheet();
    router.navigate('/new-team');
  }

  return (
    <SheetPage
      title={t('team.teams')}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('team.add')}
          onPress={openNewTeam}
          testID="add-team"
        />
      }
    >
      <View>
        {teams.map((team) => (
          <Row
            key={team.id}
            role="radio"
            isChecked={team.id === activeTeam.id}
            leading={<Jersey uniform={team.uniform} size={36} />}
            title={team.name}
            subtitle={describeVariant(t, team)}
            onPress={() => selectTeam(team.id)}
            testID="team-row"
          />
        ))}
      </View>
    </SheetPage>
  );
}
