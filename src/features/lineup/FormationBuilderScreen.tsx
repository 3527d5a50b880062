import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldArea } from '@/components/field';
import { layout } from '@/components/layout-styles';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { NameField } from '@/components/NameField';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FreeLimitPage, Sheet, SheetPage, useDiscardGuard } from '@/components/sheet';
import { useDraft } from '@/hooks/use-draft';
import { useCustomFormations, useSaveFormation } from '@/hooks/use-formations';
import { useTranslator } from '@/hooks/use-language';
import { useWorkingLineup } from '@/hooks/use-lineups';
import { useTeam } from '@/hooks/use-teams';
import { describeVariant, describeViolation } from '@/i18n/labels';
import { isSameVariant, ROLES } from '@/lacrosse/formats';
import {
  countSlotsByRole,
  FORMATION_GROUPS,
  listBuiltInFormations,
  validateSlotRoles,
  type Formation,
  type Slot,
} from '@/lacrosse/lineup';
import { validateName } from '@/lacrosse/names';
import { joinDetails } from '@/lib/text';

import { BuilderField } from './BuilderField';

export function FormationBuilderScreen(): ReactElement {
  const team = useTeam();
  const lineup = useWorkingLineup();
  if (!lineup) return <MissingRecordScreen isLoading />;
  return (
    <FormationBuilder
      template={
        isSameVariant(lineup.formation, team) ? lineup.formation : listBuiltInFormations(team)[0]
      }
    />
  );
}

function FormationBuilder({ template }: { template: Formation }): ReactElement {
  const t = useTranslator();
  const customFormations = useCustomFormations() ?? [];
  const saveFormation = useSaveFormation();
  const { mode, format, group, slots } = template;
  const { draft, updateDraft, isEdited, isSubmitted, markSubmitted } = useDraft<Formation>(() => ({
    id: randomUUID(),
    name: '',
    builtIn: false,
    mode,
    format,
    group,
    slots,
  }));
  const { discardPrompt, leaveScreen } = useDiscardGuard(isEdited);
  const [selectedKey, setSelectedKey] = useState(slots[0].key);
  const [page, setPage] = useState<'name' | 'limit' | null>(null);
  const violation = validateSlotRoles(draft.slots, draft);
  const counts = countSlotsByRole(draft.slots);

  function updateSlot(key: string, changes: Partial<Slot>): void {
    updateDraft({
      slots: draft.slots.map((slot) => (slot.key === key ? { ...slot, ...changes } : slot)),
    });
  }

  function handleSaved(): void {
    setPage(null);
    leaveScreen();
  }

  function submitFormation(replacedId?: string): void {
    markSubmitted();
    if (validateName(draft.name)) return;
    // The name and the roles are valid here, so the only possible violation is the free limit.
    saveFormation(
      { formation: draft, replacedId },
      { onSuccess: handleSaved, onViolation: () => setPage('limit') },
    );
  }

  return (
    <Screen
      body="fixed"
      title={t('builder.title')}
      subtitle={joinDetails(...ROLES.map((role) => `${role} ${counts[role]}`))}
      dock={
        <View style={[layout.fill, layout.stack]}>
          <AppText
            variant="detail"
            color={violation ? 'negative' : 'inkMuted'}
            role="status"
            isCentered
            testID="builder-status"
          >
            {violation ? describeViolation(t, violation) : t('builder.hint')}
          </AppText>
          <SegmentedControl
            label={t('builder.role')}
            options={ROLES}
            value={draft.slots.find(({ key }) => key === selectedKey)?.role}
            onChange={(role) => updateSlot(selectedKey, { role })}
            getLabel={(role) => t(`roles.${role}`)}
            testID="builder-role"
          />
          <Button
            label={t('builder.nameAndSave')}
            disabled={violation !== null}
            onPress={() => setPage('name')}
            testID="builder-save"
          />
        </View>
      }
    >
      <FieldArea>
        {(size) => (
          <BuilderField
            size={size}
            formation={draft}
            selectedKey={selectedKey}
            onSelect={setSelectedKey}
            onMove={updateSlot}
          />
        )}
      </FieldArea>
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'limit' ? (
            <FreeLimitPage
              kind="formations"
              savedItems={customFormations.map((formation) => ({
                ...formation,
                detail: describeVariant(t, formation),
              }))}
              onSave={submitFormation}
            />
          ) : (
            <SheetPage
              title={t('builder.saveTitle')}
              footer={
                <Button label={t('common.save')} onPress={submitFormation} testID="name-save" />
              }
            >
              <NameField
                label={t('common.name')}
                value={draft.name}
                onChangeText={(name) => updateDraft({ name })}
                isSubmitted={isSubmitted}
                autoFocus
                testID="name-input"
              />
              <SegmentedControl
                label={t('builder.group')}
                options={FORMATION_GROUPS}
                value={draft.group}
                onChange={(option) => updateDraft({ group: option })}
                getLabel={(option) => t(`lineup.groups.${option}`)}
              />
            </SheetPage>
          )}
        </Sheet>
      )}
      {discardPrompt}
    </Screen>
  );
}
