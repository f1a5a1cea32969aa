import { useState } from 'react';
import { View } from 'react-native';
import { app } from '@/application/app';
import { withTime } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { Checkbox } from '@/components/common/Checkbox';
import { Text } from '@/components/common/Text';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { TimerFields } from '@/components/timers/TimerFields';
import { useTicking } from '@/components/timers/useTicking';
import { useTimerForm, type TimerFormValues } from '@/components/timers/useTimerForm';
import { potOf } from '@/domain/boil/pot';
import {
  MAX_DURATION_SEC,
  shownSeconds,
  type CustomTimer,
  type Timer,
} from '@/domain/timers/timer';
import { t } from '@/i18n';
import { layout } from '@/theme';

const NUDGE_SEC = 15;

const clampSeconds = (seconds: number) => Math.min(MAX_DURATION_SEC, Math.max(1, seconds));
const asFields = (seconds: number) => ({
  minutes: String(Math.floor(seconds / 60)),
  seconds: String(seconds % 60),
});

/**
 * The fields count down with the timer, except while they have the caret. A nudge is added to the
 * time that is left at Save, and only a typed time is taken as it stands.
 */
export function EditTimerSheet({ timer, onDismiss }: { timer: Timer; onDismiss: () => void }) {
  const left = useTicking((now) => Math.max(0, shownSeconds(timer, now)));
  // Read once, so that the sheet keeps its height when another egg of the pot rings.
  const [hasOtherEggs] = useState(() =>
    potOf(app.saved.getState().timers, timer).some(
      ({ id, state }) => id !== timer.id && state === 'running',
    ),
  );
  const [wholePot, setWholePot] = useState(true);
  /** Null once a time has been typed. */
  const [nudgedSec, setNudgedSec] = useState<number | null>(0);
  const [hasCaret, setHasCaret] = useState(false);
  const nudgedLeft = clampSeconds(left + (nudgedSec ?? 0));

  function save({ label, durationSec }: CustomTimer) {
    const secondsLeft = nudgedSec === null ? durationSec : nudgedSec && nudgedLeft;
    app.timers.edit(timer.id, { label, secondsLeft, wholePot });
    onDismiss();
  }
  const form = useTimerForm({ label: timer.label, ...asFields(clampSeconds(left)) }, save);
  const seconds = nudgedSec === null ? form.seconds : nudgedSec ? nudgedLeft : left;
  const values =
    nudgedSec === null || hasCaret ? form.values : { ...form.values, ...asFields(seconds ?? 0) };

  function freezeFields() {
    if (nudgedSec !== null) form.change(asFields(nudgedLeft));
    setHasCaret(true);
  }

  function changeFields(change: Partial<TimerFormValues>) {
    if (change.label !== undefined) return form.change(change);
    setNudgedSec(null);
    // "7:30" and "7.5" bring their own seconds.
    const hasSeconds = /[:.,٫/¼-¾⅐-⅞]/.test(change.minutes ?? '');
    form.change({ ...values, ...change, ...(hasSeconds && { seconds: '' }) });
  }

  const nudge = (by: number) => ({
    repeatable: true,
    title: t(by < 0 ? 'timers.form.less' : 'timers.form.more', { seconds: NUDGE_SEC }),
    disabled: seconds === null || clampSeconds(seconds + by) === clampSeconds(seconds),
    onPress() {
      const after = clampSeconds((seconds ?? 0) + by);
      if (nudgedSec !== null) setNudgedSec(after - left);
      form.change(asFields(after));
    },
  });

  return (
    <BottomSheet title={t('timers.edit')} onDismiss={onDismiss}>
      <TimerFields
        form={{ ...form, values, change: changeFields }}
        timeProps={{ onFocus: freezeFields, onBlur: () => setHasCaret(false) }}
      />
      <View style={layout.wrap}>
        <Button variant="outlined" grow={1} {...nudge(-NUDGE_SEC)} />
        <Button variant="outlined" grow={1} {...nudge(NUDGE_SEC)} />
      </View>
      {hasOtherEggs && (
        <Checkbox checked={wholePot} onChange={setWholePot}>
          <Text style={layout.shrink}>{t('timers.form.wholePot')}</Text>
        </Checkbox>
      )}
      <Button
        title={withTime(t('timers.form.save'), nudgedSec === 0 ? null : seconds)}
        onPress={form.submit}
      />
    </BottomSheet>
  );
}
