import type { ReactElement } from 'react';
import { View } from 'react-native';

import { goBack } from '@/hooks/navigation';
import { useTranslator } from '@/hooks/use-language';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { layout } from './layout-styles';
import { Screen } from './Screen';

/** The frame of a screen whose record is still loading, or does not exist. */
export function MissingRecordScreen({ isLoading = false }: { isLoading?: boolean }): ReactElement {
  const t = useTranslator();
  if (isLoading) return <View style={layout.fill} />;
  return (
    <Screen title={t('common.appName')}>
      <EmptyState title={t('errors.recordNotFound')}>
        <Button label={t('common.back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
