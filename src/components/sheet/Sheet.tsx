import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { registerOpenSheet } from '@/hooks/use-notices';
import { createThemedStyles } from '@/hooks/use-theme';

import { layout } from '../layout-styles';
import { NoticeHost } from '../NoticeHost';

export const SHEET_TITLE_ID = 'sheet-title';
const MAX_SHEET_WIDTH = 560;

const SLIDE_UP = {
  animationName: {
    from: { transform: [{ translateY: 64 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 120,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

const CloseSheetContext = createContext<() => void>(() => undefined);

export function useCloseSheet(): () => void {
  return use(CloseSheetContext);
}

interface SheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. iOS presents one modal at a time, so swap the page instead of the sheet. */
export function Sheet({ onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const prefersReducedMotion = useReducedMotion();
  useEffect(() => registerOpenSheet(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-labelledby={SHEET_TITLE_ID}
    >
      {/* An Android modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          testID="sheet-scrim"
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={layout.fill}>
          <View style={[styles.frame, { marginTop: insets.top }]}>
            <Animated.View
              style={[
                styles.panel,
                { paddingBottom: insets.bottom },
                !prefersReducedMotion && SLIDE_UP,
              ]}
            >
              <CloseSheetContext value={onClose}>{children}</CloseSheetContext>
            </Animated.View>
            <NoticeHost edge="top" />
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: {
      flex: 1,
      justifyContent: 'flex-end',
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_SHEET_WIDTH,
      paddingTop: TOUCH_TARGET,
      pointerEvents: 'box-none',
    },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.xl,
      borderTopRightRadius: RADIUS.xl,
      backgroundColor: colors.surface,
    },
  }),
);
