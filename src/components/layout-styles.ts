import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/layout';

/** Flexbox arrangements shared by all screens. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  stack: { gap: SPACE.sm },
  contentWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  listContent: { flexGrow: 1, padding: SPACE.lg },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  /** A zero-size origin for children that position themselves. */
  anchor: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
