import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { fontScaled, layout } from '@/theme';
import { TextField } from '../common/TextField';
import type { TimerForm, TimerFormValues } from './useTimerForm';

export function TimerFields({ form }: { form: TimerForm }) {
  const field = (name: keyof TimerFormValues) => ({
    label: t(`timers.form.${name}`),
    value: form.values[name],
    error: form.errors[name],
    onChangeText: (text: string) => form.change({ [name]: text }),
    selectTextOnFocus: true,
    onSubmitEditing: form.submit,
  });
  return (
    <>
      <TextField {...field('label')} placeholder={t('timers.form.labelExample')} />
      <View style={layout.wrap}>
        <TextField {...field('minutes')} placeholder="0" inputMode="decimal" style={styles.half} />
        <TextField {...field('seconds')} placeholder="0" inputMode="numeric" style={styles.half} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(110) },
});
