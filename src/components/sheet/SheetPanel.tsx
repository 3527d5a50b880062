import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { MAX_SHEET_WIDTH, RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { registerOpenSheet } from '@/hooks/use-notices';
import { createThemedStyles } from '@/hooks/use-theme';

import { layout } from '../layout-styles';
import { NoticeHost } from '../NoticeHost';

const SLIDE_UP = {
  animationName: {
    from: { transform: [{ translateY: 64 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 120,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

export const SheetContext = createContext({ titleId: '', closeSheet: (): void => undefined });

export function useCloseSheet(): () => void {
  return use(SheetContext).closeSheet;
}

export interface SheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the panel of a sheet. `titleId` is the id that the page gives its title. */
export function SheetPanel({
  isOpen,
  titleId,
  onClose,
  children,
}: SheetProps & { isOpen: boolean; titleId: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const prefersReducedMotion = useReducedMotion();
  const closeSheet = useLatestCallback(onClose);
  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={closeSheet}
        testID="sheet-scrim"
        style={styles.scrim}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={layout.fill}>
        <View style={[styles.frame, { marginTop: insets.top }]}>
          <Animated.View
            style={[
              styles.panel,
              { paddingBottom: insets.bottom },
              isOpen && !prefersReducedMotion && SLIDE_UP,
            ]}
          >
            <SheetContext value={{ titleId, closeSheet }}>{children}</SheetContext>
          </Animated.View>
          {isOpen && <NoticeHost edge="top" />}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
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
