import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FormatField } from '@/components/FormatField';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';

import { TeamFields } from './TeamFields';
import { useTeamForm } from './use-team-form';

export function NewTeamScreen(): ReactElement {
  const t = useTranslator();
  const form = useTeamForm();
  const { discardPrompt, leaveScreen } = useDiscardGuard(form.isEdited);
  return (
    <Screen
      title={t('team.add')}
      body="form"
      dock={
        <Button
          label={t('team.create')}
          onPress={() => form.submitForm(leaveScreen)}
          testID="setup-done"
        />
      }
    >
      <TeamFields form={form} />
      <FormatField variant={form.draft} onChange={(format) => form.updateDraft({ format })} />
      {discardPrompt}
    </Screen>
  );
}
