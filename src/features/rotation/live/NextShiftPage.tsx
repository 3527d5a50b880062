import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { NumberCircle } from '@/components/NumberCircle';
import { Row } from '@/components/Row';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';
import { formatStamp } from '@/i18n/labels';
import { getOnField, readClock } from '@/lacrosse/game';
import { formatPlayer } from '@/lacrosse/roster';
import { findNextShift, getShiftStamp, type RotationPlan } from '@/lacrosse/rotation';
import { findById } from '@/lib/collections';

import type { Substitutions } from './use-substitutions';

interface NextShiftPageProps {
  record: GameRecord;
  plan: RotationPlan;
  substitutions: Substitutions;
}

/** Who replaces whom in the next planned shift, so that the coach can get them ready. */
export function NextShiftPage({
  record: { game, log },
  plan,
  substitutions,
}: NextShiftPageProps): ReactElement {
  const t = useTranslator();
  const players = useAllPlayers();
  const closeSheet = useCloseSheet();
  const [shiftIndex] = useState(
    () => findNextShift(game, log, plan, readClock(game, Date.now()))?.index,
  );
  const target = shiftIndex === undefined ? null : substitutions.planField(shiftIndex);
  if (shiftIndex === undefined || !target)
    return <SheetPage title={t('subs.nextShift')} subtitle={t('subs.noMoreShifts')} />;

  const onField = getOnField(game, log);
  const changedSlots = game.slots.filter(({ key }) => onField[key] !== target[key]);
  const describePlayer = (playerId: string | undefined): string => {
    const player = findById(players, playerId);
    return player ? formatPlayer(player) : t('game.noPlayer.substitution');
  };
  const makeChange = (): void => {
    substitutions.applyShift(shiftIndex, target);
    closeSheet();
  };

  return (
    <SheetPage
      title={t('subs.nextShift')}
      subtitle={formatStamp(
        t,
        game.timing,
        getShiftStamp(game.timing, plan.shiftsPerPeriod, shiftIndex),
      )}
      footer={<Button label={t('subs.changeNow')} onPress={makeChange} testID="shift-confirm" />}
    >
      <View>
        {changedSlots.map(({ key, role }) => (
          <Row
            key={key}
            leading={<NumberCircle value={role} />}
            title={describePlayer(target[key])}
            subtitle={t('subs.inFor', { player: describePlayer(onField[key]) })}
          />
        ))}
        {changedSlots.length === 0 && <AppText color="inkMuted">{t('subs.noChanges')}</AppText>}
      </View>
    </SheetPage>
  );
}
