import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing, statusColors, typography } from '@/theme';

import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, onFocus, onBlur, ...input }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="detail" medium>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, focused && styles.focused, !!error && styles.invalid]}
      />
      {error ? (
        <Text variant="detail" tone="bad" role="alert">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="detail" tone="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.field,
    borderColor: colors.field,
    borderWidth: sizes.focusRing,
    borderRadius: radii.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: statusColors.bad.fill },
});
