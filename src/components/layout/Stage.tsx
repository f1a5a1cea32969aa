import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { layout } from '@/theme';

export const Stage = ({ children }: { children: ReactNode }) => (
  <KeyboardAvoidingView behavior="padding" style={layout.fill}>
    {children}
  </KeyboardAvoidingView>
);
