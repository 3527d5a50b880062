import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import { TimingFields } from '@/components/TimingFields';
import { useCorrectClock } from '@/hooks/use-clock-writes';
import { useTranslator } from '@/hooks/use-language';
import type { Game } from '@/lacrosse/game';

export function TimingPage({ game }: { game: Game }): ReactElement {
  const t = useTranslator();
  const correctClock = useCorrectClock(game.id);
  const closeSheet = useCloseSheet();
  const [timing, setTiming] = useState(game.timing);
  return (
    <SheetPage
      title={t('timing.title')}
      footer={
        <Button
          label={t('common.save')}
          onPress={() => correctClock([{ type: 'setTiming', timing }], { onSuccess: closeSheet })}
          testID="timing-save"
        />
      }
    >
      <TimingFields timing={timing} onChange={setTiming} />
    </SheetPage>
  );
}
