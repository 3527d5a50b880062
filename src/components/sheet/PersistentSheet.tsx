import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackInterceptor } from '@/hooks/navigation';

import { layout } from '../layout-styles';
import { SheetPanel, type SheetProps } from './SheetPanel';

interface PersistentSheetProps extends SheetProps {
  isOpen: boolean;
  page: ReactNode;
}

/**
 * A sheet over `children` whose `page` stays laid out while it is closed. Opening it needs no mount,
 * layout or native modal, which suits a sheet that opens hundreds of times in a game.
 */
export function PersistentSheet({
  isOpen,
  page,
  onClose,
  children,
}: PersistentSheetProps): ReactElement {
  const titleId = useId();
  useBackInterceptor(() => isOpen, onClose);
  return (
    <>
      <View aria-hidden={isOpen} collapsable={false} style={layout.fill}>
        {children}
      </View>
      <View
        role="dialog"
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        collapsable={false}
        aria-labelledby={titleId}
        style={[StyleSheet.absoluteFill, !isOpen && styles.hidden]}
      >
        <SheetPanel isOpen={isOpen} titleId={titleId} onClose={onClose}>
          {page}
        </SheetPanel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Android hit-tests transparent views, so the panel must not overflow back onto the screen.
  hidden: { opacity: 0, overflow: 'hidden', transform: [{ translateY: '-100%' }] },
});
