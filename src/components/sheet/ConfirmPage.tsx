import type { ReactElement, ReactNode } from 'react';

import { useTranslator } from '@/hooks/use-language';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { SheetPage } from './SheetPage';
import { useCloseSheet } from './SheetPanel';

interface ConfirmPageProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Defaults to closing the sheet. */
  onCancel?: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export function ConfirmPage({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
  disabled,
  children,
}: ConfirmPageProps): ReactElement {
  const t = useTranslator();
  const closeSheet = useCloseSheet();
  return (
    <SheetPage
      title={title}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel ?? closeSheet}
            testID="cancel"
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            disabled={disabled}
            testID="confirm"
          />
        </>
      }
    >
      <AppText>{message}</AppText>
      {children}
    </SheetPage>
  );
}
