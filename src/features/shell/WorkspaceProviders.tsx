import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useServices } from '@/hooks/use-services';
import { SettingsContext } from '@/hooks/use-settings';
import type { Workspace } from '@/hooks/use-startup';
import { ActiveTeamContext, TeamListContext } from '@/hooks/use-teams';
import { ColorSchemeContext, FontScaleContext, type ColorScheme } from '@/hooks/use-theme';

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.surface } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_COLORS.surface } },
};

export function WorkspaceProviders({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactElement {
  const { settings, teams, active } = workspace;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const { fontScale } = useWindowDimensions();
  const { setNativeTheme } = useServices();
  useEffect(() => void hideAsync(), []);
  useEffect(() => setNativeTheme?.(settings.theme), [setNativeTheme, settings.theme]);

  return (
    <ColorSchemeContext value={scheme}>
      {/* Without a team the setup screen shows, whose top is dark green in both themes. */}
      <StatusBar style={scheme === 'dark' || !active ? 'light' : 'dark'} />
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <SettingsContext value={settings}>
          <TeamListContext value={teams}>
            <ActiveTeamContext value={active}>
              <FontScaleContext value={fontScale}>{children}</FontScaleContext>
            </ActiveTeamContext>
          </TeamListContext>
        </SettingsContext>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
