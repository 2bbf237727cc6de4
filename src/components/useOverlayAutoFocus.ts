import {useEffect, useRef} from 'react';
import type {TextInput} from 'react-native';

import {OVERLAY_ANIMATION_MS} from './organisms/ModalOverlay';

/**
 * Returns the ref of a field to focus once its overlay is open. `autoFocus` runs before an Android
 * modal has window focus, and skips `selectTextOnFocus` on iOS.
 */
export function useOverlayAutoFocus() {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus(), OVERLAY_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return inputRef;
}
