import { View } from 'react-native';
import { app, useSaved } from '@/application/app';
import { customLabel, withTime } from '@/application/timers/wording';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Section } from '@/components/common/Section';
import { Dock } from '@/components/layout/Dock';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TimerFields } from '@/components/timers/TimerFields';
import { useTimerForm } from '@/components/timers/useTimerForm';
import { clockText } from '@/domain/timers/clockText';
import type { CustomTimer } from '@/domain/timers/timer';
import { t } from '@/i18n';
import { openTab } from '@/navigation/actions';
import { layout } from '@/theme';

const PRESET_MINUTES = [1, 3, 5, 10, 15, 30, 60];

function start({ label, durationSec }: CustomTimer) {
  if (app.timers.startCustom(label, durationSec)) openTab('Timers');
}

function RecentTimers() {
  const recent = useSaved((state) => state.recentTimers);
  if (recent.length === 0) return null;
  return (
    <Section title={t('timers.form.recent')}>
      <View style={layout.wrap}>
        {recent.map((timer) => {
          const title = timer.label
            ? `${timer.label} ${clockText(timer.durationSec)}`
            : customLabel(timer);
          return (
            <Chip
              key={title}
              title={title}
              trailingIcon="play"
              aria-label={t('common.againWith', { what: title })}
              onPress={() => start(timer)}
            />
          );
        })}
      </View>
    </Section>
  );
}

export function AddTimerScreen() {
  const form = useTimerForm({ label: '', minutes: '', seconds: '' }, start);
  return (
    <Screen
      title={t('timers.add')}
      dock={
        <Dock>
          <Button
            grow={1}
            title={withTime(t('timers.form.start'), form.seconds)}
            onPress={form.submit}
          />
        </Dock>
      }
    >
      <Page>
        <TimerFields form={form} />
        <Section title={t('timers.form.presets')}>
          <View style={layout.wrap}>
            {PRESET_MINUTES.map((minutes) => (
              <Chip
                key={minutes}
                title={t('timers.form.preset', { minutes })}
                onPress={() => form.change({ minutes: String(minutes), seconds: '' })}
              />
            ))}
          </View>
        </Section>
        <RecentTimers />
      </Page>
    </Screen>
  );
}
