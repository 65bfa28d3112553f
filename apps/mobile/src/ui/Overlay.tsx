import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Called for Back and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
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
