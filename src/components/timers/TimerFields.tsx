import { View, type TextInputProps } from 'react-native';
import { t } from '@/i18n';
import { layout, makeStyles } from '@/theme';
import { TextField } from '../common/TextField';
import type { TimerForm, TimerFormValues } from './useTimerForm';

interface Props {
  form: TimerForm;
  /** For the minutes and the seconds. */
  timeProps?: Pick<TextInputProps, 'onFocus' | 'onBlur'>;
}

export function TimerFields({ form, timeProps }: Props) {
  const styles = useStyles();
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
        <TextField
          {...field('minutes')}
          {...timeProps}
          placeholder="0"
          inputMode="decimal"
          style={styles.half}
        />
        <TextField
          {...field('seconds')}
          {...timeProps}
          placeholder="0"
          inputMode="numeric"
          style={styles.half}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles((_, fontScaled) => ({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(110) },
}));
