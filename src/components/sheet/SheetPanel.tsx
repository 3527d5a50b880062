import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { MAX_SHEET_WIDTH, RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { registerOpenSheet } from '@/hooks/use-notices';
import { useSlideUpStyle } from '@/hooks/use-slide-up-style';
import { createThemedStyles } from '@/hooks/use-theme';

import { Deferred } from '../Deferred';
import { consumeSecondTap, trackTouchEnd, trackTouchStart } from '../double-tap';
import { NoticeHost } from '../NoticeHost';

export const SheetContext = createContext({
  isOpen: false,
  titleId: '',
  closeSheet: (): void => undefined,
});

export function useCloseSheet(): () => void {
  return use(SheetContext).closeSheet;
}

export interface SheetProps {
  onClose: () => void;
  children: ReactNode;
}

function SlidingPanel({
  isOpen,
  children,
}: {
  isOpen: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideStyle = useSlideUpStyle(isOpen);
  return (
    <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}>
      {children}
    </Animated.View>
  );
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
  const closeSheet = useLatestCallback(onClose);
  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  function handleScrimPress(): void {
    if (!consumeSecondTap()) closeSheet();
  }

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onTouchStart={trackTouchStart}
        onTouchEnd={trackTouchEnd}
        onPress={handleScrimPress}
        testID="sheet-scrim"
        style={styles.scrim}
      />
      <View style={[styles.frame, { marginTop: insets.top }]}>
        {/* The scrim paints first, and the page renders while the native modal is presented. */}
        <Deferred>
          <SlidingPanel isOpen={isOpen}>
            <SheetContext value={{ isOpen, titleId, closeSheet }}>{children}</SheetContext>
          </SlidingPanel>
        </Deferred>
        {isOpen && <NoticeHost edge="top" />}
      </View>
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
