import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { useAllEvents } from '@/hooks/use-events';
import { useTranslator } from '@/hooks/use-language';
import type { CalendarFile } from '@/lacrosse/calendar-import';

import { loadFormats, usePreloadedFormats } from '../load-formats';
import { useImport } from '../use-import';
import { CalendarPreviewList } from './CalendarPreviewList';

export function CalendarImportScreen(): ReactElement {
  const t = useTranslator();
  const storedEvents = useAllEvents();
  const [file, setFile] = useState<CalendarFile | null>(null);
  const { error, isReading, pickFile } = useImport(MAX_IMPORT_BYTES, setFile);
  usePreloadedFormats();

  if (file && storedEvents)
    return (
      <CalendarPreviewList
        file={file}
        storedEvents={storedEvents}
        onRestart={() => setFile(null)}
      />
    );
  return (
    <Screen
      title={t('calendarImport.title')}
      dock={
        <Button
          icon="document-outline"
          label={t('common.chooseFile')}
          disabled={isReading}
          onPress={() => pickFile(parseCalendarBytes)}
          testID="import-file"
        />
      }
    >
      {error && <Callout tone="negative" message={error} testID="import-error" />}
      <EmptyState
        illustration={<Icon name="calendar-outline" size={64} color="accent" />}
        title={t('calendarImport.heading')}
        message={t('calendarImport.introduction')}
      />
    </Screen>
  );
}

async function parseCalendarBytes(bytes: Uint8Array): Promise<CalendarFile> {
  const { readCalendarFile } = await loadFormats();
  return readCalendarFile(bytes, new Date());
}
