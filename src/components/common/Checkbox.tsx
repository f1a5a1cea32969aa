import type { ReactNode } from 'react';
import { layout, size } from '@/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  checked: boolean;
  onChange: (checked: boolean) => void;
  round?: boolean;
  children: ReactNode;
}

const ICONS = {
  round: ['ellipse-outline', 'checkmark-circle'],
  square: ['square-outline', 'checkbox'],
} as const;

export const Checkbox = ({ checked, onChange, round, children }: Props) => (
  <Touchable
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    style={[layout.tightRow, layout.shrink]}
  >
    <Icon name={ICONS[round ? 'round' : 'square'][checked ? 1 : 0]} size={size.largeIcon} />
    {children}
  </Touchable>
);
