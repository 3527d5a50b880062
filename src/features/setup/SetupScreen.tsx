import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { LanguageControl } from '@/components/LanguageControl';
import { layout } from '@/components/layout-styles';
import { NoticeHost } from '@/components/NoticeHost';
import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { useUpdateSettings } from '@/hooks/use-settings';
import { createThemedStyles } from '@/hooks/use-theme';

import { TeamFields } from './TeamFields';
import { useTeamForm } from './use-team-form';

export function SetupScreen({ restoreLink }: { restoreLink: ReactNode }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const form = useTeamForm();
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={2 * SPACE.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, { paddingTop: insets.top + SPACE.lg }]}>
          <BrandMark size={84} color={FIXED_COLORS.white} />
          <AppText variant="display" role="heading" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText style={styles.tagline}>{t('common.tagline')}</AppText>
          <View style={styles.restoreLink}>{restoreLink}</View>
        </View>
        <View
          style={[styles.panel, layout.contentWidth, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <TeamFields form={form} />
          <LanguageControl onChange={(language) => updateSettings({ language })} />
          <Button label={t('team.start')} onPress={form.submitForm} testID="setup-done" />
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.notices, { top: insets.top }]}>
        <NoticeHost edge="top" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: FIXED_COLORS.brand },
    content: { flexGrow: 1 },
    hero: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.xs,
      paddingBottom: SPACE.xs,
    },
    name: { color: FIXED_COLORS.white },
    tagline: { color: FIXED_COLORS.brandLight },
    // Reserves the height of the link, which loads after the first paint.
    restoreLink: { alignSelf: 'stretch', minHeight: TOUCH_TARGET },
    panel: {
      gap: SPACE.lg,
      padding: SPACE.lg,
      paddingTop: SPACE.xl,
      borderTopLeftRadius: RADIUS.xl,
      borderTopRightRadius: RADIUS.xl,
      backgroundColor: colors.surface,
    },
    notices: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  }),
);
