import { useId, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { layout } from '../layout-styles';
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
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <SheetPanel {...props} isOpen titleId={titleId} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
