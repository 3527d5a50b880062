import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Meter } from '@/components/Meter';

export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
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
