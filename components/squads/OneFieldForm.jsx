import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeSchema, squadSchema } from '@tonight/rules/schemas/squads';
import { SQUAD_LIMITS } from '@tonight/rules/squads';
import { useForm } from 'react-hook-form';

import { Button } from '../Button';
import { FormField } from '../FormField';

/** `onSend(values)` may reject, and its refusal then shows beside the field. */
function OneFieldForm({ schema, name, action, onSend, ...field }) {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { [name]: '' },
    resolver: zodResolver(schema),
  });
  const send = handleSubmit((values) => onSend(values).catch(({ message }) => setError(name, { message })));
  return (
    <>
      <FormField control={control} name={name} onSubmitEditing={() => formState.isSubmitting || send()} {...field} />
      <Button label={action} busy={formState.isSubmitting} onPress={send} />
    </>
  );
}

export function NameForm(props) {
  return (
    <OneFieldForm schema={squadSchema} name="name" label="Squad name" limit={SQUAD_LIMITS.nameLength} {...props} />
  );
}

export function CodeForm(props) {
  return (
    <OneFieldForm
      schema={inviteCodeSchema}
      name="inviteCode"
      icon="key-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
