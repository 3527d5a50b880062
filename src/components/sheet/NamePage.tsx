import { useState, type ReactElement } from 'react';

import { useTranslator } from '@/hooks/use-language';
import { validateName } from '@/lacrosse/names';
import { normalizeText } from '@/lib/text';

import { Button } from '../Button';
import { NameField } from '../NameField';
import { SheetPage } from './SheetPage';

interface NamePageProps {
  title: string;
  label?: string;
  initialName: string;
  onSave: (name: string) => void;
  /** Offered beside Save when the item already exists. */
  onSaveAsNew?: (name: string) => void;
  onBack?: () => void;
}

export function NamePage({
  title,
  label,
  initialName,
  onSave,
  onSaveAsNew,
  onBack,
}: NamePageProps): ReactElement {
  const t = useTranslator();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitName(handler: (name: string) => void): void {
    setIsSubmitted(true);
    if (validateName(name) === null) handler(normalizeText(name));
  }

  return (
    <SheetPage
      title={title}
      onBack={onBack}
      footer={
        <>
          {onSaveAsNew && (
            <Button
              variant="secondary"
              label={t('common.saveAsNew')}
              onPress={() => submitName(onSaveAsNew)}
              testID="name-save-new"
            />
          )}
          <Button label={t('common.save')} onPress={() => submitName(onSave)} testID="name-save" />
        </>
      }
    >
      <NameField
        label={label ?? t('common.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => submitName(onSave)}
        isSubmitted={isSubmitted}
        autoFocus
        selectTextOnFocus
        testID="name-input"
      />
    </SheetPage>
  );
}
