import {useContext, useLayoutEffect, type ReactNode} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

import {InViewContext} from 'context/inView';

interface Props {
  label: string;
  onBack(): void;
  children: ReactNode;
}

/**
 * A new sheet never hears of a keyboard that is already up, and would sit
 * behind it. Placed first, this runs before any field in the sheet takes focus.
 */
function PutKeyboardAway() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

/** The layer over the whole app in which a sheet is drawn. */
export default function SheetWindow({label, onBack, children}: Props) {
  if (!useContext(InViewContext)) {
    return null;
  }
  return (
    <>
      <PutKeyboardAway />
      {Platform.OS === 'ios' ? (
        // Closing two nested Modals at once leaves one behind, unseen, blocking every tap.
        <FullWindowOverlay>{children}</FullWindowOverlay>
      ) : (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={label}
          onRequestClose={onBack}>
          {children}
        </Modal>
      )}
    </>
  );
}
