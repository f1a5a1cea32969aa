import { useId } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { colors, radius, size, spacing, typography } from '@/theme';
import { Announced } from './Announced';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string | null;
  style?: ViewProps['style'];
}

export function Field({ label, hint, error, style, ...props }: Props) {
  const messageId = useId();
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={error || hint ? messageId : undefined}
        placeholderTextColor={colors.secondary}
        style={[inputStyles.box, props.multiline && styles.tall, !!error && styles.invalid]}
      />
      {error ? (
        <Announced id={messageId} variant="caption" color="danger">
          {error}
        </Announced>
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

export const inputStyles = StyleSheet.create({
  box: {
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
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  tall: { minHeight: size.button * 2.5, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
});
