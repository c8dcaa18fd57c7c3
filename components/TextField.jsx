import { textLength } from '@tonight/rules/text';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Field, InputBox } from './Field';
import { Text } from './Text';
import { FONT } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** `limit` shows a counter that counts as the server does. It never cuts what was typed. */
export function TextField({
  label,
  icon,
  hint,
  error,
  limit,
  trailing,
  value,
  onChange,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...input
}) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const length = limit && textLength(value ?? '', { multiline: input.multiline });
  const counter = limit && (
    <Text variant="small" color={length > limit ? 'error' : 'quiet'}>
      {length}/{limit}
    </Text>
  );
  return (
    <Field label={label} aside={counter} hint={hint} error={error} style={style}>
      <InputBox icon={icon} focused={focused} invalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[styles.input, input.multiline && styles.tall, { color: colors.text }, inputStyle]}
          {...input}
        />
        {trailing}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring.
  input: { ...FONT, flex: 1, minWidth: 0, paddingVertical: 14, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  tall: { minHeight: 104, textAlignVertical: 'top' },
});
