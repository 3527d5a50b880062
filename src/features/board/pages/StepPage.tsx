import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import { TextField } from '@/components/TextField';
import { useTranslator } from '@/hooks/use-language';
import type { BoardAction } from '@/lacrosse/board';
import { countCodePoints, normalizeText } from '@/lib/text';

import type { BoardEditor } from '../use-board-editor';

const MAX_CAPTION_LENGTH = 80;

export function StepPage({ editor, step }: { editor: BoardEditor; step: number }): ReactElement {
  const t = useTranslator();
  const closeSheet = useCloseSheet();
  const { captions } = editor.draft;
  const [text, setText] = useState(captions[step]);
  const caption = normalizeText(text);
  const error =
    countCodePoints(caption) > MAX_CAPTION_LENGTH
      ? t('errors.textTooLong', { limit: MAX_CAPTION_LENGTH })
      : null;

  function applyAndClose(action: BoardAction): void {
    editor.applyAction(action);
    closeSheet();
  }

  return (
    <SheetPage
      title={t('board.step', { number: step + 1 })}
      footer={
        <>
          {captions.length > 1 && (
            <Button
              variant="destructive"
              label={t('board.deleteStep')}
              onPress={() => applyAndClose({ type: 'deleteStep', step })}
              testID="step-delete"
            />
          )}
          <Button
            label={t('common.save')}
            disabled={error !== null}
            onPress={() => applyAndClose({ type: 'setCaption', step, caption })}
            testID="step-save"
          />
        </>
      }
    >
      <TextField
        label={t('board.caption')}
        value={text}
        onChangeText={setText}
        error={error}
        testID="step-caption-input"
      />
      <AppText variant="detail" color="inkMuted">
        {t('board.stepHint')}
      </AppText>
    </SheetPage>
  );
}
