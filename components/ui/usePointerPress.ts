import { useEffect, useState } from 'react';
import type { PointerEvent } from 'react-native';
import { PRESS } from '@/components/ui/motion';

const PRIMARY_BUTTON = 0;

function isTextFieldFocused(): boolean {
  return document.activeElement?.matches('input, textarea') ?? false;
}

/** Tracks a press in a browser. Replaces `:active`, which Chromium applies to a short touch only when it ends. */
export function usePointerPress() {
  const [isPressed, setIsPressed] = useState(false);

  useEffect(() => {
    if (!isPressed) return;
    const endPress = () => setIsPressed(false);
    // The delay keeps a render out of the time between the release and the click.
    const handleRelease = () => setTimeout(endPress, PRESS.durationMs);
    window.addEventListener('pointerup', handleRelease);
    window.addEventListener('pointercancel', endPress);
    return () => {
      window.removeEventListener('pointerup', handleRelease);
      window.removeEventListener('pointercancel', endPress);
    };
  }, [isPressed]);

  function handlePointerDown(event: PointerEvent) {
    const { button, pointerType } = event.nativeEvent;
    setIsPressed(button === PRIMARY_BUTTON);
    // Cancels the emulated mouse events that delay a touch's click. A text field needs them to lose the focus.
    if (pointerType === 'touch' && !isTextFieldFocused())
      event.preventDefault();
  }

  return { isPressed, handlePointerDown };
}
