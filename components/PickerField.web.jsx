import { useState } from 'react';

import { Field, InputBox } from './Field';
import { FONT } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function PickerField({ mode, icon, label, value, onChange, min, max, hint, error, style }) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputBox icon={icon} focused={focused} invalid={Boolean(error)}>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          min={min}
          max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...INPUT, color: colors.text, colorScheme: dark ? 'dark' : 'light' }}
        />
      </InputBox>
    </Field>
  );
}

const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: 16,
  ...FONT,
};
