import { Modal } from 'react-native';
import { TapShield } from './TapGuard';

/** @param {import('react').PropsWithChildren} props */
export const LayerHost = ({ children }) => children;

/**
 * In a browser, Modal keeps the keyboard's focus inside, and closes on Escape.
 * @param {import('./Layer').LayerProps} props
 */
export const Layer = ({ title, onClose, firstFocus, children }) => (
  <Modal
    transparent
    aria-label={title}
    onRequestClose={onClose}
    onShow={() => firstFocus?.current?.focus({ preventScroll: true })}
  >
    {children}
    <TapShield />
  </Modal>
);
