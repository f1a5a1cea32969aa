import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { TimerFields } from '@/components/timers/TimerFields';
import { useTimerForm } from '@/components/timers/useTimerForm';
import type { CustomTimer, Timer } from '@/domain/timers/timer';
import { t } from '@/i18n';

export function EditTimerSheet({ timer, onDismiss }: { timer: Timer; onDismiss: () => void }) {
  function save({ label, durationSec }: CustomTimer) {
    kitchen.timers.edit(timer.id, label, durationSec);
    onDismiss();
  }
  const form = useTimerForm(timer.label, save, true);

  return (
    <BottomSheet title={t('timers.edit')} onDismiss={onDismiss}>
      <TimerFields form={form} />
      <Text variant="caption">{t('timers.form.timeLeft')}</Text>
      <Button title={t('timers.form.save')} onPress={form.submit} />
    </BottomSheet>
  );
}
