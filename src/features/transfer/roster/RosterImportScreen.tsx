import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { useTranslator } from '@/hooks/use-language';
import type { RosterTable } from '@/lacrosse/roster-import';

import { loadFormats, usePreloadedFormats } from '../load-formats';
import { useImport } from '../use-import';
import { RosterPreview } from './RosterPreview';

export function RosterImportScreen(): ReactElement {
  const t = useTranslator();
  const [text, setText] = useState('');
  const [table, setTable] = useState<RosterTable | null>(null);
  const { error, isReading, pickFile, runParser } = useImport(MAX_IMPORT_BYTES, setTable);
  usePreloadedFormats();

  if (table) return <RosterPreview table={table} onRestart={() => setTable(null)} />;
  const hasText = text.trim() !== '';
  return (
    <Screen
      title={t('rosterImport.title')}
      body="form"
      dock={
        <>
          <Button
            variant={hasText ? 'secondary' : 'primary'}
            icon="document-outline"
            label={t('common.chooseFile')}
            disabled={isReading}
            onPress={() => pickFile(async (bytes) => (await loadFormats()).readRosterFile(bytes))}
            testID="import-file"
          />
          {hasText && (
            <Button
              label={t('rosterImport.preview')}
              onPress={() => runParser(async () => (await loadFormats()).readRosterText(text))}
              testID="import-text-preview"
            />
          )}
        </>
      }
    >
      {error && <Callout tone="negative" message={error} testID="import-error" />}
      <AppText>{t('rosterImport.introduction')}</AppText>
      <TextField
        label={t('rosterImport.paste')}
        placeholder={t('rosterImport.pasteExample')}
        value={text}
        onChangeText={setText}
        multiline
        autoCorrect={false}
        testID="import-text"
        style={styles.text}
      />
      <AppText variant="detail" color="inkMuted">
        {t('rosterImport.privacy')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { height: 180 },
});
