import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Jersey } from '@/components/field';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout-styles';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { describeTiming, describeVariant } from '@/i18n/labels';
import { getTeamTiming, type Team } from '@/lacrosse/team';
import { joinDetails } from '@/lib/text';

export function TeamCard({ team, playerCount }: { team: Team; playerCount: number }): ReactElement {
  const t = useTranslator();
  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint={t('team.details')}
        onPress={() => router.navigate('/team-details')}
        testID="team-card"
      >
        <Card>
          <View style={styles.summary}>
            <Jersey uniform={team.uniform} size={52} />
            <View style={layout.fill}>
              <AppText variant="strong">{describeVariant(t, team)}</AppText>
              <AppText variant="detail" color="inkMuted">
                {joinDetails(
                  t('team.playerCount', { count: playerCount }),
                  describeTiming(t, getTeamTiming(team)),
                )}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={16} color="inkMuted" />
          </View>
        </Card>
      </Touchable>
      {playerCount > 0 && (
        <View style={styles.columnLabels}>
          <SectionLabel text={t('team.roster')} />
          <SectionLabel text={t('player.overall')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  columnLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
