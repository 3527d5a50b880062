import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { FormationPicker } from '@/components/field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { ConfirmPage, SheetPage, useCloseSheet } from '@/components/sheet';
import { useDeleteFormation, useFormations } from '@/hooks/use-formations';
import { useTranslator } from '@/hooks/use-language';
import { useTeam } from '@/hooks/use-teams';
import { describeVariant } from '@/i18n/labels';
import type { Formation } from '@/lacrosse/lineup';
import { joinDetails } from '@/lib/text';

interface FormationsPageProps {
  selectedId: string;
  onSelect: (formation: Formation) => void;
}

export function FormationsPage({ selectedId, onSelect }: FormationsPageProps): ReactElement {
  const t = useTranslator();
  const team = useTeam();
  const formations = useFormations(team);
  const deleteFormation = useDeleteFormation();
  const closeSheet = useCloseSheet();
  const [deleting, setDeleting] = useState<Formation | null>(null);
  const customFormations = formations.filter(({ builtIn }) => !builtIn);

  function selectFormation(formation: Formation): void {
    onSelect(formation);
    closeSheet();
  }

  if (deleting) {
    const showList = (): void => setDeleting(null);
    return (
      <ConfirmPage
        title={t('common.deleteNamed', { name: deleting.name })}
        message={t('builder.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deleteFormation(deleting.id, { onSuccess: showList })}
        onCancel={showList}
      />
    );
  }
  return (
    <SheetPage title={t('lineup.formations')} subtitle={describeVariant(t, team)}>
      <FormationPicker formations={formations} selectedId={selectedId} onSelect={selectFormation} />
      {customFormations.length > 0 && (
        <RowGroup title={t('builder.yours')}>
          {customFormations.map((formation) => (
            <Row
              key={formation.id}
              title={formation.name}
              action={
                <IconButton
                  icon="trash-outline"
                  label={joinDetails(t('common.delete'), formation.name)}
                  onPress={() => setDeleting(formation)}
                  testID="formation-delete"
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </SheetPage>
  );
}
