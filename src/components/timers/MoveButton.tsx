import { kitchen } from '@/application/kitchen';
import type { Move } from '@/domain/timers/moves';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { Button, type Props as ButtonProps } from '../common/Button';

const ICONS: Partial<Record<Move, ButtonProps['icon']>> = { pause: 'pause', resume: 'play' };

interface Props extends Omit<ButtonProps, 'title' | 'onPress' | 'icon'> {
  id: string;
  label: string;
  move: Move;
  withIcon?: boolean;
  afterMove?: () => void;
}

/** The one move that a timer's state calls for. */
export const mainMove = ({ state }: Timer): Move =>
  state === 'running' ? 'pause' : state === 'paused' ? 'resume' : 'stop';

export function MoveButton({ id, label, move, withIcon, afterMove, ...props }: Props) {
  const title = t(`timers.moves.${move}`);
  return (
    <Button
      {...props}
      title={title}
      repeatable={move === 'extend'}
      aria-label={`${title} ${label}`}
      icon={withIcon ? ICONS[move] : undefined}
      onPress={() => {
        kitchen.timers.move(id, move);
        afterMove?.();
      }}
    />
  );
}
