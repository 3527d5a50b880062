import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FONT_FAMILIES } from '@/constants/typography';
import { DatabaseContext } from '@/hooks/use-database';
import { LanguageContext } from '@/hooks/use-language';
import { useStartup } from '@/hooks/use-startup';
import { i18n, resolveLanguage } from '@/i18n';

import { ErrorScreen } from './ErrorScreen';
import { createQueryClient } from './query-client';
import { WorkspaceProviders } from './WorkspaceProviders';

const FONTS = {
  [FONT_FAMILIES.regular]: require('@/assets/fonts/Pretendard-Regular.otf'),
  [FONT_FAMILIES.semibold]: require('@/assets/fonts/Pretendard-SemiBold.otf'),
  [FONT_FAMILIES.heavy]: require('@/assets/fonts/Pretendard-ExtraBold.otf'),
  ...Ionicons.font,
};

/** Renders nothing, which keeps the splash screen up, until the fonts and the database are ready. */
function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const startup = useStartup();
  const [deviceLocale] = useLocales();
  const chosenLanguage = startup.status === 'ready' ? startup.workspace.settings.language : null;
  const language = chosenLanguage ?? resolveLanguage(deviceLocale.languageCode);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  if (startup.status === 'loading' || !(areFontsLoaded || fontError)) return null;
  return (
    <LanguageContext value={language}>
      {startup.status === 'failed' ? (
        <ErrorScreen
          kind={startup.isNewerDatabase ? 'newerDatabase' : 'database'}
          error={startup.error}
          onRetry={startup.retry}
        />
      ) : (
        <DatabaseContext value={startup.database}>
          <WorkspaceProviders workspace={startup.workspace}>{children}</WorkspaceProviders>
        </DatabaseContext>
      )}
    </LanguageContext>
  );
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StartupGate>{children}</StartupGate>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
