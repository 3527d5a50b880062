import { useState, type ReactElement } from 'react';

import { ConfirmPage } from '@/components/sheet';
import { TextField } from '@/components/TextField';
import { useTranslator } from '@/hooks/use-language';
import { useDeleteAllData } from '@/hooks/use-settings';
import { normalizeText } from '@/lib/text';

/** Either word is accepted in either language, since a keyboard may lack the other script. */
const CONFIRMATION_WORDS = ['DELETE', '삭제'];

export function DeleteAllPage(): ReactElement {
  const t = useTranslator();
  const deleteAllData = useDeleteAllData();
  const [text, setText] = useState('');
  const isConfirmed = CONFIRMATION_WORDS.includes(normalizeText(text).toUpperCase());
  return (
    <ConfirmPage
      title={t('settings.deleteAll')}
      message={t('settings.deleteAllMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      disabled={!isConfirmed}
      onConfirm={deleteAllData}
    >
      <TextField
        label={t('settings.typeToConfirm')}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        testID="delete-all-input"
      />
    </ConfirmPage>
  );
}
