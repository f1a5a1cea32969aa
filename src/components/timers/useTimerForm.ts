import { useState } from 'react';
import { parseDuration, type DurationFault } from '@/domain/input/duration';
import { MAX_LABEL_LENGTH, textLength, tidyLine } from '@/domain/input/text';
import { clockText } from '@/domain/timers/clockText';
import type { CustomTimer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { lengthError } from '@/i18n/lengthError';

export type TimerFormValues = Record<'label' | 'minutes' | 'seconds', string>;
export type TimerForm = ReturnType<typeof useTimerForm>;

function faultText(fault: DurationFault) {
  const { field, cause } = fault;
  if (cause === 'twoReadings') {
    return t('timers.form.twoReadings', {
      asClock: clockText(fault.asClockSec),
      asDecimal: clockText(fault.asDecimalSec),
    });
  }
  return cause === 'tooShort' || cause === 'tooLong'
    ? t(`timers.form.${cause}`)
    : t(`input.${cause}`, { field: t(`timers.form.${field}`), example: '8' });
}

/** A label and a duration as typed. `onValid` gets them once both can be read. */
export function useTimerForm(initial: TimerFormValues, onValid: (timer: CustomTimer) => void) {
  const [values, setValues] = useState(initial);
  const [hasTried, setTried] = useState(false);

  const label = tidyLine(values.label);
  const duration = parseDuration(values.minutes, values.seconds);
  const fault = duration.ok ? null : duration.fault;
  const labelError = lengthError(t('timers.form.label'), textLength(label), MAX_LABEL_LENGTH);
  // Half-typed input is no error yet, but no more typing can mend a pasted page of digits.
  const showsFault = fault && (hasTried || fault.cause === 'overlong');

  return {
    values,
    seconds: duration.ok ? duration.value : null,
    errors: {
      label: labelError,
      ...(showsFault && { [fault.field]: faultText(fault) }),
    } as Partial<Record<keyof TimerFormValues, string | null>>,
    change: (change: Partial<TimerFormValues>) => setValues({ ...values, ...change }),
    submit() {
      setTried(true);
      if (duration.ok && !labelError) onValid({ label, durationSec: duration.value });
    },
  };
}
