import { useId, type KeyboardEvent, type MouseEvent } from 'react';
import { View } from 'react-native';
import { acceptsTap } from './doubleTap';
import { tapStyles, type TapProps } from './tapProps';

/** index.html shows the press, so that a touch redraws nothing until it has become a tap. */
const MARK = { tap: '' };

/** A button answers the keyboard by itself. A radio, a checkbox or a tab does not. */
function clickOnKey(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ' && event.key !== 'Enter') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

export function Tap({ role = 'button', style, onPress, disabled, repeats, ...props }: TapProps) {
  const id = useId();
  const forBrowser = {
    dataSet: MARK,
    onClick: ({ detail }: MouseEvent) =>
      !disabled && acceptsTap(id, detail > 1, repeats) && onPress(),
    onKeyDown: role === 'button' ? undefined : clickOnKey,
  };
  return (
    <View
      {...props}
      {...(forBrowser as object)}
      role={role}
      tabIndex={0}
      aria-disabled={disabled}
      style={[tapStyles.target, style, disabled && tapStyles.disabled]}
    />
  );
}
