import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay';

/**
 * A `Modal` is a view controller, and iOS presents only one at a time: a dialog over a sheet, or the share
 * sheet straight after a dialog, would not appear. This is a plain view in the window.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  // An open keyboard would lie over this, and `KeyboardAvoidingView` hears only of one that opens later.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
