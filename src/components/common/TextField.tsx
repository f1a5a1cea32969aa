import { useId, useState } from 'react';
import { TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { t } from '@/i18n';
import { makeStyles, radius, size, spacing, typography, useColors } from '@/theme';
import { AlertText } from './AlertText';
import { Text } from './Text';

/** More than any field can use. A longer paste is refused unread, since laying it out takes seconds. */
const MOST_CODE_UNITS = 4000;

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string | null;
  style?: ViewProps['style'];
}

export function TextField({ label, hint, error: ownError, style, onChangeText, ...props }: Props) {
  const colors = useColors();
  const styles = useInputStyles();
  const messageId = useId();
  const [isRefused, setRefused] = useState(false);
  const error = isRefused ? t('input.farTooLong', { field: label }) : ownError;

  function change(text: string) {
    setRefused(text.length > MOST_CODE_UNITS);
    if (text.length <= MOST_CODE_UNITS) onChangeText?.(text);
  }

  return (
    <View style={[styles.field, style]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...props}
        maxLength={MOST_CODE_UNITS * 2}
        onChangeText={change}
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={error || hint ? messageId : undefined}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, props.multiline && styles.tall, !!error && styles.invalid]}
      />
      {error ? (
        <AlertText id={messageId} variant="caption" color="textDanger">
          {error}
        </AlertText>
      ) : (
        !!hint && (
          <Text id={messageId} variant="caption">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export const useInputStyles = makeStyles((colors) => ({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    width: '100%',
    minHeight: size.button,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  field: { gap: spacing.xs },
  tall: { minHeight: size.button * 2.5, textAlignVertical: 'top' },
  invalid: { borderColor: colors.textDanger, borderWidth: 2 },
}));
