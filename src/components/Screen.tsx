import { useIsFocused } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/layout';
import { ScenePaintedContext } from '@/hooks/use-first-paint';
import { useNotices } from '@/hooks/use-notices';
import { createThemedStyles } from '@/hooks/use-theme';

import { layout } from './layout-styles';
import { NoticeHost } from './NoticeHost';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Keeps the focused input and its error above the dock, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface ScreenProps extends ScreenHeaderProps {
  /** `fixed` leaves scrolling to the children; `form` also avoids the keyboard. */
  body?: 'scroll' | 'form' | 'fixed';
  banner?: ReactNode;
  dock?: ReactNode;
  /** The height of any controls at the bottom of the body, which a toast must not cover. */
  noticeOffset?: number;
  children?: ReactNode;
}

function ScreenNotices({ offset }: { offset?: number }): ReactNode {
  const isFocused = useIsFocused();
  const isTopmost = useNotices((state) => isFocused && state.openSheetCount === 0);
  return isTopmost && <NoticeHost edge="bottom" offset={offset} />;
}

function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

function ScreenBody({
  body,
  noticeOffset,
  children,
}: Pick<ScreenProps, 'body' | 'noticeOffset' | 'children'>): ReactElement {
  const styles = useStyles();
  const notices = <ScreenNotices offset={noticeOffset} />;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.scrollContent,
    tabIndex: 0,
    children,
  } as const;

  if (body === 'form')
    return (
      <>
        <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...scrollProps} />
        <AboveKeyboard pointerEvents="box-none" style={StyleSheet.absoluteFill}>
          {notices}
        </AboveKeyboard>
      </>
    );
  return (
    <>
      {body === 'scroll' ? <ScrollView {...scrollProps} /> : children}
      {notices}
    </>
  );
}

/** The three zones of every screen: header, body, and a dock of actions under the thumb. */
export function Screen({
  body = 'scroll',
  banner,
  dock,
  noticeOffset,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showsBody = use(ScenePaintedContext) || header.isTab;
  const dockView = dock ? <View style={styles.dock}>{dock}</View> : null;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: header.isTab ? 0 : insets.bottom },
      ]}
    >
      <View style={[layout.fill, layout.contentWidth]}>
        <ScreenHeader {...header} />
        {banner}
        <View style={layout.fill}>
          {showsBody && (
            <ScreenBody body={body} noticeOffset={noticeOffset}>
              {children}
            </ScreenBody>
          )}
        </View>
        {body === 'form' ? <AboveKeyboard>{dockView}</AboveKeyboard> : dockView}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    scrollContent: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },

    dock: {
      flexDirection: 'row',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderTopWidth: 1,
      borderColor: colors.fill,
      backgroundColor: colors.surface,
    },
  }),
);
