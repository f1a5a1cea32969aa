import { app } from '@/application/app';
import type { Move } from '@/domain/timers/moves';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { Button, type Props as ButtonProps } from '../common/Button';

interface Props extends Omit<ButtonProps, 'title' | 'onPress'> {
  timer: Timer;
  move: Move;
  afterMove?: () => void;
}

/** The one move that a timer's state calls for. */
export const mainMove = ({ state }: Timer) =>
  state === 'running' ? 'pause' : state === 'paused' ? 'resume' : 'stop';

export const SIDE_MOVES = ['extend', 'restart', 'close'] as const;

export function MoveButton({ timer, move, afterMove, ...props }: Props) {
  const title = t(`timers.moves.${move}`);
  return (
    <Button
      {...props}
      title={title}
      repeatable={move === 'extend'}
      aria-label={`${title} ${timer.label}`}
      onPress={() => {
        app.timers.move(timer.id, move);
        afterMove?.();
      }}
    />
  );
}
