import type { ReactNode } from 'react';
import { IconButton } from './IconButton';

interface Props {
  labels: [less: string, more: string];
  canStep: (by: number) => boolean;
  onStep: (by: number) => void;
  ringed?: boolean;
  /** Stands between the two buttons. */
  children?: ReactNode;
}

export function Stepper({ labels: [less, more], canStep, onStep, ringed, children }: Props) {
  const button = (by: number) => ({
    ringed,
    repeatable: true,
    disabled: !canStep(by),
    onPress: () => onStep(by),
  });
  return (
    <>
      <IconButton icon="remove" label={less} {...button(-1)} />
      {children}
      <IconButton icon="add" label={more} {...button(1)} />
    </>
  );
}
