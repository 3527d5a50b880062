import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';

import { useBackupPicker } from './use-backup-picker';

/** Lets a new phone restore before any team exists. It sits on the brand colour. */
export function RestoreLink(): ReactElement {
  const t = useTranslator();
  const { pickBackup, isReading, outcome } = useBackupPicker();
  return (
    <View style={styles.container}>
      <Touchable
        disabled={isReading}
        onPress={pickBackup}
        testID="setup-restore"
        style={styles.link}
      >
        <AppText variant="label" style={styles.label}>
          {t('backup.restore')}
        </AppText>
      </Touchable>
      {outcome}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.lg },
  link: { alignSelf: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET },
  label: { color: FIXED_COLORS.white, textDecorationLine: 'underline' },
});
