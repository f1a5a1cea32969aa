import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { TextField } from '@/components/common/TextField';
import { Section } from '@/components/common/Section';
import { Dock } from '@/components/layout/Dock';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { parseDuration, type DurationFault } from '@/domain/input/duration';
import { MAX_LABEL_LENGTH, textLength, tidyLine } from '@/domain/input/text';
import { t } from '@/i18n';
import { lengthError } from '@/i18n/lengthError';
import { openTab } from '@/navigation/actions';
import { fontScaled, layout } from '@/theme';

const PRESET_MINUTES = [1, 3, 5, 10, 15, 30, 60];

const faultText = ({ field, cause }: DurationFault) =>
  cause === 'tooShort' || cause === 'tooLong'
    ? t(`timers.form.${cause}`)
    : t(`input.${cause}`, { field: t(`timers.form.${field}`), example: '8' });

export function AddTimerScreen() {
  const [label, setLabel] = useState('');
  const [time, setTime] = useState({ minutes: '', seconds: '' });
  const [hasTried, setTried] = useState(false);

  const duration = parseDuration(time.minutes, time.seconds);
  const fault = hasTried && !duration.ok ? duration.fault : null;
  const labelError = lengthError(
    t('timers.form.label'),
    textLength(tidyLine(label)),
    MAX_LABEL_LENGTH,
  );

  function start() {
    setTried(true);
    const started =
      duration.ok && !labelError && kitchen.timers.startCustom(tidyLine(label), duration.value);
    if (started) openTab('Timers');
  }

  return (
    <Screen
      title={t('timers.add')}
      dock={
        <Dock>
          <Button grow={1} title={t('timers.form.start')} onPress={start} />
        </Dock>
      }
    >
      <Page>
        <TextField
          label={t('timers.form.label')}
          placeholder={t('timers.form.labelExample')}
          error={labelError}
          value={label}
          onChangeText={setLabel}
          onSubmitEditing={start}
        />
        <View style={layout.wrap}>
          {(['minutes', 'seconds'] as const).map((field) => (
            <TextField
              key={field}
              label={t(`timers.form.${field}`)}
              placeholder="0"
              inputMode={field === 'minutes' ? 'decimal' : 'numeric'}
              error={fault?.field === field ? faultText(fault) : null}
              value={time[field]}
              onChangeText={(text) => setTime({ ...time, [field]: text })}
              onSubmitEditing={start}
              style={styles.half}
            />
          ))}
        </View>
        <Section title={t('timers.form.presets')}>
          <View style={layout.wrap}>
            {PRESET_MINUTES.map((minutes) => (
              <Chip
                key={minutes}
                title={t('timers.form.preset', { minutes })}
                onPress={() => setTime({ minutes: String(minutes), seconds: '' })}
              />
            ))}
          </View>
        </Section>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(110) },
});
