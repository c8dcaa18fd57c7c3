import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { Field } from './Field';

/** Chips that wrap onto as many lines as they need. */
export function ChipRow({ style, ...rest }) {
  return <View style={[styles.row, style]} {...rest} />;
}

/** `options` maps each value to its label. `value` is one of them or, with `multiple`, a list. */
export function ChipGroup({ label, options, value, onChange, multiple, disabled, hint, error }) {
  const chosen = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) => (chosen(option) ? value.filter((other) => other !== option) : [...value, option]);
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipRow role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {Object.entries(options).map(([option, text]) => (
          <Chip
            key={option}
            label={text}
            role={multiple ? 'checkbox' : 'radio'}
            selected={chosen(option)}
            disabled={disabled}
            onPress={() => onChange(multiple ? toggled(option) : option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
