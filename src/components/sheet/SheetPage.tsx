import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { layout } from '../layout-styles';
import { SheetContext } from './SheetPanel';

interface SheetPageProps {
  title: string;
  subtitle?: string;
  /** Returns to the previous page of the same sheet. */
  onBack?: () => void;
  footer?: ReactNode;
  /** If true, the children scroll themselves. */
  hasOwnList?: boolean;
  children?: ReactNode;
}

export function SheetPage({
  title,
  subtitle,
  onBack,
  footer,
  hasOwnList,
  children,
}: SheetPageProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { isOpen, titleId, closeSheet } = use(SheetContext);
  const scrollRef = useRef<ScrollView>(null);
  // A page appears after its modal, and the player picker stays mounted between questions.
  useEffect(() => {
    if (!isOpen) return;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(title);
  }, [isOpen, title]);

  return (
    <>
      <View style={styles.handle} />
      <View style={[styles.header, onBack && styles.withBackButton]}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t('common.back')}
            onPress={onBack}
            testID="sheet-back"
          />
        )}
        <View style={layout.fill}>
          <AppText id={titleId} variant="heading" role="heading" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="inkMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.close')}
          onPress={closeSheet}
          testID="sheet-close"
        />
      </View>
      {hasOwnList ? (
        children
      ) : (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: SPACE.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.outline,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACE.lg,
      paddingRight: SPACE.xs,
      paddingTop: SPACE.xs,
    },
    withBackButton: { paddingLeft: 0 },
    body: {
      gap: SPACE.md,
      paddingHorizontal: SPACE.lg,
      paddingTop: SPACE.sm,
      paddingBottom: SPACE.md,
    },
    footer: {
      flexDirection: 'row',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.lg,
      paddingTop: SPACE.xs,
      paddingBottom: SPACE.md,
    },
  }),
);
