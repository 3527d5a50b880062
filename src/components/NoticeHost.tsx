import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { discardFailedWrites, hideToast, retryFailedWrites, useNotices } from '@/hooks/use-notices';
import { createThemedStyles } from '@/hooks/use-theme';

import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { layout } from './layout-styles';
import { Touchable } from './Touchable';

interface NoticeHostProps {
  edge: 'top' | 'bottom';
  /** Additional distance from the edge. */
  offset?: number;
}

/** Shows the toast and the failed-write notice at one edge of its parent. */
export function NoticeHost({ edge, offset }: NoticeHostProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const toast = useNotices((state) => state.toast);
  const failedCount = useNotices((state) => state.failedWrites.length);

  function runToastAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View style={[styles.host, styles[edge], { marginVertical: offset }]}>
      {failedCount > 0 && (
        <View testID="write-failed" style={[styles.notice, styles.failure]}>
          <AlertText variant="label" style={layout.fill}>
            {t('common.writeFailed', { count: failedCount })}
          </AlertText>
          <Chip label={t('common.retry')} isSelected onPress={retryFailedWrites} testID="retry" />
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.dismiss')}
            onPress={discardFailedWrites}
          />
        </View>
      )}
      {toast && (
        <View style={[styles.notice, styles.toast]}>
          <View style={styles.messageBox}>
            <AppText variant="label" color="onInk" role="status" testID="toast">
              {toast.message}
            </AppText>
          </View>
          {toast.action && (
            <Touchable onPress={runToastAction} testID="toast-action" style={styles.action}>
              <AppText variant="strong" color="onInk" style={styles.actionLabel}>
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: SPACE.md,
      right: SPACE.md,
      alignItems: 'center',
      gap: SPACE.sm,
      pointerEvents: 'box-none',
    },
    top: { top: SPACE.xs },
    bottom: { bottom: SPACE.sm },
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      borderRadius: RADIUS.md,
    },
    failure: {
      alignSelf: 'stretch',
      paddingLeft: SPACE.md,
      paddingVertical: SPACE.xs,
      borderWidth: 1,
      borderColor: colors.negative,
      backgroundColor: colors.negativeFill,
    },
    // Only the action takes touches; the rest pass through to the screen.
    toast: { backgroundColor: colors.ink, pointerEvents: 'box-none' },
    messageBox: {
      flexShrink: 1,
      paddingHorizontal: SPACE.lg,
      paddingVertical: 10,
      pointerEvents: 'none',
    },
    action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingRight: SPACE.lg },
    actionLabel: { textDecorationLine: 'underline' },
  }),
);
