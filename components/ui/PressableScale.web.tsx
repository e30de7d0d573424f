import type { KeyboardEvent } from 'react';
import { View } from 'react-native';
import type { PressableScaleProps } from '@/components/ui/pressableScaleProps';
import { usePointerPress } from '@/components/ui/usePointerPress';

const ACTIVATION_KEYS = ['Enter', ' '];

/**
 * Replaces `Pressable`, which in a browser renders three times between a
 * finger's release and `onPress`. The CSS of `GestureRoot` draws the pressed look.
 */
export function PressableScale({
  onPress,
  isDisabled = false,
  isRow = false,
  role = 'button',
  ...viewProps
}: PressableScaleProps) {
  const { isPressed, handlePointerDown } = usePointerPress();

  function handleKeyDown(event: KeyboardEvent) {
    if (!ACTIVATION_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  const enabledProps = {
    dataSet: { pressable: isRow ? 'row' : 'control', pressed: isPressed },
    onPointerDown: handlePointerDown,
    onClick: () => onPress(),
    // The button role renders a <button>, which turns these keys into a click.
    onKeyDown: role === 'button' ? undefined : handleKeyDown,
  };

  return (
    <View
      {...viewProps}
      {...(!isDisabled && enabledProps)}
      role={role}
      aria-disabled={isDisabled}
      tabIndex={isDisabled ? -1 : 0}
    />
  );
}
