import { useRef, useState, type ReactNode } from 'react';

import { goBack, useBackInterceptor } from '@/hooks/navigation';
import { useTranslator } from '@/hooks/use-language';

import { ConfirmPage } from './ConfirmPage';
import { Sheet } from './Sheet';

interface DiscardGuard {
  /** The confirmation sheet, which the screen must render. */
  discardPrompt: ReactNode;
  /** Navigates without asking, by default back. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks before a screen with unsaved changes is removed from the stack. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const t = useTranslator();
  const isLeavingRef = useRef(false);
  const [isAsking, setIsAsking] = useState(false);

  useBackInterceptor(
    () => hasUnsavedChanges && !isLeavingRef.current,
    () => setIsAsking(true),
  );

  function leaveScreen(navigate?: () => void): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    setIsAsking(false);
    (navigate ?? goBack)();
  }

  const discardPrompt = isAsking && (
    <Sheet onClose={() => setIsAsking(false)}>
      <ConfirmPage
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={leaveScreen}
      />
    </Sheet>
  );
  return { discardPrompt, leaveScreen };
}
