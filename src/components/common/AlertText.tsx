import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type Props as TextProps } from './Text';

/** Text that a screen reader speaks as it appears: by its role in a browser, by a call on a phone. */
export function AlertText({ children, ...props }: TextProps & { children: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}
