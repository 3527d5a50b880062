import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { goBack } from '@/hooks/navigation';
import { useTranslator } from '@/hooks/use-language';
import { createThemedStyles } from '@/hooks/use-theme';
import { estimateTextWidth } from '@/lib/text';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout-styles';
import { Touchable } from './Touchable';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a caret. */
  onTitlePress?: () => void;
  titleTestID?: string;
  actions?: ReactNode;
  /** A tab has no back button, and its tab bar covers the bottom inset. */
  isTab?: boolean;
}

/** A longer title is set smaller, so that it fits beside the actions. */
const MAX_LARGE_TITLE_EM = 7;

export function ScreenHeader({
  title,
  subtitle,
  onTitlePress,
  titleTestID,
  actions,
  isTab,
}: ScreenHeaderProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLarge = !subtitle && estimateTextWidth(title) <= MAX_LARGE_TITLE_EM * (actions ? 1 : 1.7);
  const text = (
    <View style={layout.shrink}>
      <AppText
        variant={isLarge ? 'title' : 'heading'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="detail" color="inkMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
  return (
    <View style={[styles.header, !isTab && styles.withBackButton]}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('common.back')}
          onPress={goBack}
          testID="back"
        />
      )}
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} testID={titleTestID} style={styles.title}>
          {text}
          <Icon name="chevron-down" size={16} color="inkMuted" />
        </Touchable>
      ) : (
        <View style={styles.title}>{text}</View>
      )}
      <View style={layout.row}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACE.lg,
      paddingRight: SPACE.md,
      paddingVertical: SPACE.xs,
      borderBottomWidth: 1,
      borderColor: colors.fill,
    },
    withBackButton: { paddingLeft: 0 },
    title: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      minHeight: TOUCH_TARGET,
      marginRight: SPACE.sm,
    },
  }),
);
