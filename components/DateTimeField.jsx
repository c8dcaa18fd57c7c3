import { DateField } from './DateField';
import { Field } from './Field';
import { TimeField } from './TimeField';

/** `value` is `{ date, time }` on a wall clock; the caller knows whose. `localInstant` reads it as this device's. */
export function DateTimeField({ label, value, onChange, min, max, hint, error }) {
  return (
    <Field hint={hint} error={error}>
      <DateField
        label={`${label} date`}
        value={value?.date}
        min={min}
        max={max}
        onChange={(date) => onChange({ ...value, date })}
      />
      <TimeField label={`${label} time`} value={value?.time} onChange={(time) => onChange({ ...value, time })} />
    </Field>
  );
}
