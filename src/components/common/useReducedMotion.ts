import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const usePreference = create(() => ({ reduced: false }));

const remember = (reduced: boolean) => usePreference.setState({ reduced });
void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export const useReducedMotion = () => usePreference(({ reduced }) => reduced);
