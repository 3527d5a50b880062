import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Meter } from '@/components/Meter';
import { useTranslator } from '@/hooks/use-language';

export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const t = useTranslator();
  const percent = Math.round(fraction * 100);
  const label = t('backup.progress', { percent });
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} testID="backup-progress">
      <AppText variant="detail" color="inkMuted">
        {label}
      </AppText>
      <Meter segments={[{ fraction }]} />
    </View>
  );
}
