import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

/** An error or warning. On a phone `role="alert"` is not announced, so this announces it. */
export function AlertText({
  children,
  ...props
}: ComponentProps<typeof AppText> & { children: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <AppText role="alert" variant="detail" color="negative" {...props}>
      {children}
    </AppText>
  );
}
