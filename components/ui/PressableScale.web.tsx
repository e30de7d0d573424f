import type { KeyboardEvent } from 'react';
import { View } from 'react-native';
import type { PressableScaleProps } from '@/components/ui/pressableScaleProps';

const ACTIVATION_KEYS = ['Enter', ' '];

/**
 * Has no state, because a browser's `Pressable` renders three times between a
 * finger's release and `onPress`. The CSS of `GestureRoot` draws the pressed look.
 */
export function PressableScale({
  onPress,
  isDisabled = false,
  isRow = false,
  role = 'button',
  ...viewProps
}: PressableScaleProps) {
  function handleKeyDown(event: KeyboardEvent) {
    if (!ACTIVATION_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  const enabledProps = {
    dataSet: { pressable: isRow ? 'row' : 'control' },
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
