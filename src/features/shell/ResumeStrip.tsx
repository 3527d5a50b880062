import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout-styles';
import { Touchable } from '@/components/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useLiveGame } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useUpdateSettings } from '@/hooks/use-settings';
import { createThemedStyles } from '@/hooks/use-theme';
import { getGameTitle } from '@/i18n/labels';
import { formatScore } from '@/lacrosse/game';
import { joinDetails } from '@/lib/text';

/** Returns to the live game from any tab, switching to its team. */
export function ResumeStrip(): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const game = useLiveGame();
  const updateSettings = useUpdateSettings();
  if (!game) return null;
  const openGame = (): void => router.navigate(`/game/${game.id}/live`);
  return (
    <Touchable
      onPress={() => updateSettings({ activeTeamId: game.teamId }, { onSuccess: openGame })}
      testID="resume-live"
      style={[layout.row, styles.strip]}
    >
      <Icon name="radio-outline" color="onInk" />
      <AppText variant="label" color="onInk" numberOfLines={1} style={layout.fill}>
        {joinDetails(formatScore(game), getGameTitle(t, game.opponent))}
      </AppText>
      <AppText variant="strong" color="onInk">
        {t('game.resume')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    strip: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.lg, backgroundColor: colors.accent },
  }),
);
