import { uniq } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ExportPage } from '@/components/export';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/sheet';
import { useLanguage, useTranslator } from '@/hooks/use-language';
import {
  useEditWorkingLineup,
  useSavedLineups,
  useWorkingLineup,
  type WorkingLineup,
} from '@/hooks/use-lineups';
import { hideToast, showToast } from '@/hooks/use-notices';
import { useRoster } from '@/hooks/use-players';
import { useSetMode, useTeam } from '@/hooks/use-teams';
import { isSameVariant, MODES } from '@/lacrosse/formats';
import {
  buildAutoAssignments,
  changeFormation,
  countEmptySlots,
  getFormationName,
} from '@/lacrosse/lineup';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { BENCH_HEIGHT } from './Bench';
import { DockAction } from './DockAction';
import { FormationsPage } from './FormationsPage';
import { LineupEditor } from './LineupEditor';
import { LineupPoster } from './LineupPoster';
import { SavedLineupsPage } from './SavedLineupsPage';
import { SaveLineupPage } from './SaveLineupPage';

type PageName = 'formations' | 'save' | 'saved' | 'export';

export function LineupScreen(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const team = useTeam();
  const roster = useRoster();
  const lineup = useWorkingLineup();
  const savedLineups = useSavedLineups();
  const storeLineup = useEditWorkingLineup();
  const setMode = useSetMode();
  const [page, setPage] = useState<PageName | null>(null);
  if (!lineup) return <MissingRecordScreen isLoading />;

  const source = findById(savedLineups ?? [], lineup.sourceId);
  const formationName = getFormationName(lineup.formation, language);
  const hasOtherFormat = !isSameVariant({ ...team, mode: lineup.formation.mode }, lineup.formation);

  function editLineup(edited: WorkingLineup): void {
    // The Undo of an earlier Auto would discard this edit.
    hideToast();
    storeLineup(edited);
  }

  const fillAutomatically = (): void => {
    const filled = { ...lineup, assignments: buildAutoAssignments(lineup.formation, roster) };
    editLineup(filled);
    const count = countEmptySlots(filled);
    const hasMovedPlayers = Object.entries(lineup.assignments).some(
      ([slotKey, playerId]) => filled.assignments[slotKey] !== playerId,
    );
    const undo = hasMovedPlayers
      ? { label: t('common.undo'), onPress: () => editLineup(lineup) }
      : undefined;
    if (count > 0) showToast(t('lineup.unfilled', { count }), undo);
    else if (undo) showToast(t('lineup.replaced'), undo);
  };

  return (
    <Screen
      isTab
      body="fixed"
      title={formationName}
      subtitle={joinDetails(
        source?.name,
        hasOtherFormat && t(`formats.${lineup.formation.format}`),
      )}
      onTitlePress={() => setPage('formations')}
      titleTestID="open-formations"
      noticeOffset={BENCH_HEIGHT}
      actions={
        <SegmentedControl
          label={t('team.mode')}
          options={MODES}
          value={team.mode}
          onChange={setMode}
          getLabel={(mode) => t(`modes.${mode}`)}
          isCompact
          testID="mode"
        />
      }
      dock={
        <>
          <DockAction
            isPrimary
            icon="flash-outline"
            label={t('lineup.auto')}
            onPress={fillAutomatically}
            testID="lineup-auto"
          />
          <DockAction
            icon="construct-outline"
            label={t('lineup.custom')}
            onPress={() => router.navigate('/formation-builder')}
            testID="lineup-custom"
          />
          <DockAction
            icon="bookmark-outline"
            label={t('common.save')}
            onPress={() => setPage('save')}
            testID="lineup-save"
          />
          <DockAction
            icon="folder-open-outline"
            label={t('common.open')}
            onPress={() => setPage('saved')}
            testID="lineup-saved"
          />
          <DockAction
            icon="share-outline"
            label={t('lineup.export')}
            onPress={() => setPage('export')}
            testID="lineup-export"
          />
        </>
      }
    >
      <LineupEditor
        lineup={lineup}
        roster={roster}
        uniform={team.uniform}
        onChange={(assignments) => editLineup({ ...lineup, assignments })}
      />
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'formations' && (
            <FormationsPage
              selectedId={lineup.formation.id}
              onSelect={(formation) =>
                editLineup({ ...lineup, ...changeFormation(lineup, formation) })
              }
            />
          )}
          {page === 'save' && (
            <SaveLineupPage lineup={lineup} suggestedName={source?.name ?? formationName} />
          )}
          {page === 'saved' && <SavedLineupsPage />}
          {page === 'export' && (
            <ExportPage
              kind="poster"
              title={t('lineup.exportTitle')}
              fileTitle={`${team.name} ${source?.name ?? formationName}`}
              renderImage={(size) => (
                <LineupPoster
                  size={size}
                  team={team}
                  lineup={lineup}
                  roster={roster}
                  subtitle={joinDetails(
                    ...uniq([source?.name ?? t('lineup.startingLineup'), formationName]),
                  )}
                />
              )}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
