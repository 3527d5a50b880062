import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, RESULT_TONES } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { layout } from '@/components/layout-styles';
import { SPACE } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { getResult } from '@/lacrosse/game';
import type { SeasonRecord } from '@/lacrosse/season';
import { formatPercentage } from '@/lib/text';

export function RecordCard({ record }: { record: SeasonRecord }): ReactElement {
  const t = useTranslator();
  const { win, draw, loss } = record.resultCounts;
  return (
    <Card title={t('stats.record')}>
      <View style={layout.columns}>
        <Figure
          label={t('stats.winRate')}
          value={formatPercentage(win, record.gameCount)}
          testID="stat-winrate"
        />
        <Figure
          label={t('stats.winsDrawsLosses')}
          value={`${win}-${draw}-${loss}`}
          testID="stat-record"
        />
      </View>
      {record.form.length > 0 && (
        <View style={styles.form}>
          <AppText variant="detail" color="inkMuted" style={layout.fill}>
            {t('stats.form')}
          </AppText>
          {record.form.map((game) => (
            <Badge
              key={game.id}
              label={t(`results.${getResult(game)}.short`)}
              tone={RESULT_TONES[getResult(game)]}
              testID="form-chip"
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
