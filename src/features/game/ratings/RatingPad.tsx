import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout-styles';
import { SPACE } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { MAX_RATING } from '@/lacrosse/game';
import { formatPlayer, type Player } from '@/lacrosse/roster';

const RATING_ROWS = chunk(range(1, MAX_RATING + 1), 5);

interface RatingPadProps {
  player: Player;
  rating: number | null;
  /** Null skips the player, or clears the rating. */
  onRate: (rating: number | null) => void;
}

/** One tap rates the selected player; the screen then selects the next one. */
export function RatingPad({ player, rating, onRate }: RatingPadProps): ReactElement {
  const t = useTranslator();
  return (
    <View style={styles.pad}>
      <View style={layout.row}>
        <AppText variant="heading" role="status" numberOfLines={1} style={layout.fill}>
          {formatPlayer(player)}
        </AppText>
        <Chip
          label={t(rating === null ? 'ratings.skip' : 'ratings.clear')}
          onPress={() => onRate(null)}
          testID="rating-skip"
        />
      </View>
      {RATING_ROWS.map((values) => (
        <View key={values[0]} style={styles.row}>
          {values.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={String(value)}
              isSelected={value === rating}
              onPress={() => onRate(value)}
              testID={`rating-value-${value}`}
              style={layout.fill}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.xs },
});
