import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { layout } from '@/components/layout-styles';
import { useTranslator } from '@/hooks/use-language';
import { useColors } from '@/hooks/use-theme';

interface ErrorScreenProps {
  kind: 'render' | 'database' | 'newerDatabase';
  error: Error;
  onRetry: () => void;
  children?: ReactNode;
}

export function ErrorScreen({ kind, error, onRetry, children }: ErrorScreenProps): ReactElement {
  const t = useTranslator();
  const colors = useColors();
  useEffect(() => void hideAsync(), []);
  return (
    <View testID="error-screen" style={[layout.fill, { backgroundColor: colors.surface }]}>
      <EmptyState
        illustration={<BrandMark size={72} color={colors.accent} />}
        title={t(`failures.${kind}.title`)}
        message={t(`failures.${kind}.message`)}
      >
        {children}
        <Button label={t('common.retry')} onPress={onRetry} testID="error-retry" />
        <AppText
          variant="detail"
          color="inkMuted"
          isCentered
          numberOfLines={3}
          selectable
          style={layout.contentWidth}
        >
          {error.message}
        </AppText>
      </EmptyState>
    </View>
  );
}
