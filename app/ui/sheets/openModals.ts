import {useEffect} from 'react';
import {Keyboard} from 'react-native';

import {createEmitter} from '../../services/emitter';

const closeRequests = createEmitter();

/** A modal stays above every screen, and iOS cannot present a second one, so call this before showing either. */
export function closeOpenModals(): void {
  closeRequests.emit();
}

/** Subscribes an open modal to `closeOpenModals`, and dismisses the keyboard of the screen below it. */
export function useOpenModal(isOpen: boolean, onClose: () => void): void {
  useEffect(() => {
    if (isOpen) return closeRequests.subscribe(onClose);
  }, [isOpen, onClose]);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);
}
