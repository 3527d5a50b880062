import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { SPACE } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useSetMode } from '@/hooks/use-teams';
import type { Game } from '@/lacrosse/game';

/** Renders nothing while the game is in the team's current mode. */
export function ModeLockNotice({ game }: { game: Game }): ReactNode {
  const t = useTranslator();
  const isLocked = useIsModeLocked(game);
  const setMode = useSetMode();
  return (
    isLocked && (
      <View style={styles.notice}>
        <Callout message={t(`game.modeLock.${game.mode}.message`)} testID="mode-lock">
          <Button
            label={t(`game.modeLock.${game.mode}.action`)}
            onPress={() => setMode(game.mode)}
            testID="mode-lock-switch"
          />
        </Callout>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
