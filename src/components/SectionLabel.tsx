import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="inkMuted" role="heading" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, textTransform: 'uppercase' },
});
