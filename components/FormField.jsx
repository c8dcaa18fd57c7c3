import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** Binds any input of the kit (`as`, a TextField by default) to a react-hook-form field. */
export function FormField({ control, name, as: Input = TextField, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  return (
    <Input
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...(Input === TextField && { onBlur, ref })}
      {...rest}
    />
  );
}
