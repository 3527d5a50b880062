import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet, SheetPage } from '@/components/sheet';
import { useAllEvents } from '@/hooks/use-events';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useRoster } from '@/hooks/use-players';
import { useSeasonName } from '@/hooks/use-season-name';
import { useServices } from '@/hooks/use-services';
import { useSeasonStats } from '@/hooks/use-stats';
import { useActiveTeam } from '@/hooks/use-teams';
import { buildFileName, joinDetails } from '@/lib/text';

import { loadFormats } from './load-formats';

const EXPORT_ICONS = {
  roster: 'people-outline',
  results: 'trophy-outline',
  playerStats: 'grid-outline',
  calendar: 'calendar-outline',
} as const;
type ExportKind = keyof typeof EXPORT_ICONS;
const EXPORT_KINDS = Object.keys(EXPORT_ICONS) as ExportKind[];

export function ExportSection(): ReactElement {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <RowGroup title={t('lineup.export')}>
      <Row
        icon="share-outline"
        title={t('spreadsheets.title')}
        subtitle={t('spreadsheets.description')}
        onPress={() => setIsOpen(true)}
        testID="open-exports"
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <FileExportsPage />
        </Sheet>
      )}
    </RowGroup>
  );
}

function FileExportsPage(): ReactElement {
  const t = useTranslator();
  const { team, players } = useActiveTeam();
  const roster = useRoster();
  const stats = useSeasonStats();
  const events = useAllEvents();
  const seasonName = useSeasonName();
  const { sharing } = useServices();
  const [includesAttributes, setIncludesAttributes] = useState(false);

  async function shareExport(kind: ExportKind): Promise<void> {
    if (!stats || !events) return;
    const formats = await loadFormats();
    const writers = {
      roster: (): string => formats.writeRosterCsv(t, roster, includesAttributes),
      results: (): string => formats.writeResultsCsv(t, stats.results),
      playerStats: (): string => formats.writePlayerStatsCsv(t, stats, players, team.mode),
      calendar: (): string => formats.writeCalendar(t, team.name, events, new Date()),
    };
    const [extension, mimeType] =
      kind === 'calendar' ? ['ics', 'text/calendar'] : ['csv', 'text/csv'];
    await sharing.shareFile({
      name: buildFileName(`${team.name} ${t(`spreadsheets.kinds.${kind}`)}`, extension),
      mimeType,
      encoding: 'utf8',
      content: writers[kind](),
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareExport,
    onError: () => showToast(t('export.failed')),
  });
  const subtitles = {
    roster: 'CSV',
    results: joinDetails('CSV', seasonName),
    playerStats: joinDetails('CSV', seasonName),
    calendar: 'iCalendar (.ics)',
  };
  return (
    <SheetPage title={t('spreadsheets.title')} subtitle={team.name}>
      <View>
        {EXPORT_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={EXPORT_ICONS[kind]}
            title={t(`spreadsheets.kinds.${kind}`)}
            subtitle={subtitles[kind]}
            disabled={isPending || !stats || !events}
            onPress={() => mutate(kind)}
            testID={`export-${kind}`}
          />
        ))}
        <Row
          role="checkbox"
          title={t('spreadsheets.includeAttributes')}
          isChecked={includesAttributes}
          onPress={() => setIncludesAttributes(!includesAttributes)}
          testID="export-attributes"
        />
      </View>
    </SheetPage>
  );
}
