import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useBrowserBack } from './use-browser-back';

export interface OverlayProps {
  label: string;
  /** Called for Back and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  useBrowserBack(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
