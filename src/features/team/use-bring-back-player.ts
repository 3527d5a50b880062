import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useRestorePlayer } from '@/hooks/use-players';
import { formatPlayer } from '@/lacrosse/roster';

/** The toast states the number, which changes if the previous one has been given away. */
export function useBringBackPlayer(): (playerId: string) => void {
  const t = useTranslator();
  const restorePlayer = useRestorePlayer();
  return (playerId) =>
    restorePlayer(playerId, {
      onSuccess: (player) => showToast(t('player.restored', { player: formatPlayer(player) })),
    });
}
