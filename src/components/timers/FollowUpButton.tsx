import { useShallow } from 'zustand/react/shallow';
import { app, useSaved } from '@/application/app';
import { followUpOf, type FollowUp } from '@/application/timers/followUp';
import { nextText, withTime } from '@/application/timers/wording';
import { ICE_BATH_SEC } from '@/domain/boil/boilTime';
import type { Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openRecipe } from '@/navigation/actions';
import { Button, type Props as ButtonProps } from '../common/Button';

/** What comes after a timer that is ringing or was stopped. */
export function useFollowUp(timer?: Timer) {
  return useSaved(useShallow((state) => (timer ? followUpOf(state, timer) : null)));
}

interface Props extends Omit<ButtonProps, 'title' | 'onPress'> {
  followUp: FollowUp;
  /** Shows the short title: "Next" or "Ice bath". */
  brief?: boolean;
  /** Called before another screen is opened. */
  onLeave?: () => void;
  onStarted?: (timer: Timer | undefined) => void;
}

/** Stops the alarm, and goes on to the ice bath or the dish's next step. */
export function FollowUpButton({ followUp, brief, onLeave, onStarted, ...props }: Props) {
  const title =
    followUp.kind === 'iceBath' ? withTime(t('timers.iceBath'), ICE_BATH_SEC) : nextText(followUp);

  function follow() {
    if (followUp.kind === 'iceBath') {
      const started = app.timers.startIceBath(followUp.potId);
      return onStarted?.(started);
    }
    onLeave?.();
    app.cooking.followAlarm(followUp);
    openRecipe(followUp.recipeId);
  }

  return (
    <Button
      {...props}
      lines={2}
      title={brief ? t(`timers.followUp.${followUp.kind}`) : title}
      aria-label={title}
      onPress={follow}
    />
  );
}
