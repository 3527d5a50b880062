import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { FormatField } from '@/components/FormatField';
import { NameField } from '@/components/NameField';
import { RecordCounts } from '@/components/RecordCounts';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ConfirmPage, Sheet, useCloseSheet, useDiscardGuard } from '@/components/sheet';
import { TimingFields } from '@/components/TimingFields';
import { useDraft } from '@/hooks/use-draft';
import { useTranslator } from '@/hooks/use-language';
import {
  useActiveTeam,
  useDeleteTeam,
  useTeam,
  useTeamCounts,
  useTeamList,
  useUpdateTeam,
} from '@/hooks/use-teams';
import { validateName } from '@/lacrosse/names';
import { getTeamTiming } from '@/lacrosse/team';

export function TeamDetailsScreen(): ReactElement {
  const t = useTranslator();
  const { team, seasons } = useActiveTeam();
  const updateTeam = useUpdateTeam();
  const { draft, updateDraft, isEdited, isSubmitted, markSubmitted } = useDraft(() => ({
    name: team.name,
    format: team.format,
    timing: team.timing,
  }));
  const { discardPrompt, leaveScreen } = useDiscardGuard(isEdited);
  const [isDeleting, setIsDeleting] = useState(false);
  const editedTeam = { ...team, ...draft };

  function saveTeam(): void {
    markSubmitted();
    if (validateName(draft.name) === null) updateTeam(draft, { onSuccess: () => leaveScreen() });
  }

  return (
    <Screen
      title={t('team.details')}
      body="form"
      dock={<Button label={t('common.save')} onPress={saveTeam} testID="team-save" />}
    >
      <NameField
        label={t('team.name')}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        isSubmitted={isSubmitted}
        testID="team-name"
      />
      <FormatField
        variant={editedTeam}
        onChange={(format) =>
          updateDraft({ format, timing: format === team.format ? team.timing : null })
        }
      />
      <Card title={t('timing.title')}>
        <TimingFields
          timing={getTeamTiming(editedTeam)}
          onChange={(timing) => updateDraft({ timing })}
        />
      </Card>
      <RowGroup>
        <Row
          icon="flag-outline"
          title={t('season.new')}
          subtitle={t('season.current', { name: seasons[0].name })}
          onPress={() => router.navigate('/new-season')}
          testID="new-season"
        />
        <Row
          icon="trash-outline"
          color="negative"
          title={t('team.delete')}
          onPress={() => setIsDeleting(true)}
          testID="team-delete"
        />
      </RowGroup>
      {isDeleting && (
        <Sheet onClose={() => setIsDeleting(false)}>
          <DeleteTeamPage onDeleted={leaveScreen} />
        </Sheet>
      )}
      {discardPrompt}
    </Screen>
  );
}

function DeleteTeamPage({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const t = useTranslator();
  const team = useTeam();
  const hasOtherTeams = useTeamList().length > 1;
  const counts = useTeamCounts();
  const deleteTeam = useDeleteTeam();
  const closeSheet = useCloseSheet();

  function handleDeleted(): void {
    closeSheet();
    // After the last team, the route guard returns to setup.
    if (hasOtherTeams) onDeleted();
  }

  return (
    <ConfirmPage
      title={t('common.deleteNamed', { name: team.name })}
      message={t('team.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      disabled={!counts}
      onConfirm={() => deleteTeam(team.id, { onSuccess: handleDeleted })}
    >
      {counts && <RecordCounts counts={counts} />}
    </ConfirmPage>
  );
}
