import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout-styles';
import { Touchable } from '@/components/Touchable';
import { useTranslator } from '@/hooks/use-language';
import { hideToast } from '@/hooks/use-notices';
import { createThemedStyles } from '@/hooks/use-theme';

import { ResumeStrip } from './ResumeStrip';

const TAB_ICONS = {
  lineup: 'shirt',
  board: 'easel',
  schedule: 'calendar',
  stats: 'stats-chart',
  team: 'people',
} as const;
type TabName = keyof typeof TAB_ICONS;
export const TAB_ROUTES: Record<TabName, string> = {
  lineup: 'index',
  board: 'board',
  schedule: 'schedule',
  stats: 'stats',
  team: 'team',
};
const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  onSelect: (routeName: string) => void;
}

function TabButton({ name, isActive, onSelect }: TabButtonProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const color = isActive ? 'ink' : 'inkMuted';

  function selectTab(): void {
    hideToast();
    onSelect(TAB_ROUTES[name]);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={selectTab}
      testID={`tab-${name}`}
      style={styles.tab}
    >
      <Icon
        name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={22}
        color={color}
      />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ResumeStrip />
      <View role="tablist" style={[styles.tabs, layout.contentWidth]}>
        {TAB_NAMES.map((name) => (
          <TabButton
            key={name}
            name={name}
            isActive={state.routes[state.index].name === TAB_ROUTES[name]}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 52 },
  }),
);
