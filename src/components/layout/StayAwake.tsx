import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useState } from 'react';
import { AppState } from 'react-native';

export function StayAwake() {
  // A browser drops the lock when its tab is hidden, so each return takes a new one.
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setReturns((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
  useKeepAwake(`${useId()}${returns}`, { suppressDeactivateWarnings: true });
  return null;
}
