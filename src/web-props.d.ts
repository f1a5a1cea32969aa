import 'react-native';

// Props that react-native-web passes on to the DOM, and that a phone ignores.
declare module 'react-native' {
  interface AccessibilityProps {
    'aria-level'?: number;
    'aria-current'?: 'step';
    'aria-invalid'?: boolean;
    'aria-describedby'?: string;
  }
}
