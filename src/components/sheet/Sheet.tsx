import { useId, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetProps } from './SheetPanel';

/** Open while mounted. iOS presents one modal at a time, so swap the page instead of the sheet. */
export function Sheet(props: SheetProps): ReactElement {
  const titleId = useId();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
      aria-labelledby={titleId}
    >
      {/* An Android modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...props} isOpen titleId={titleId} />
      </GestureHandlerRootView>
    </Modal>
  );
}
