import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { useConfig } from '@/hooks/useConfig';
import { useProviderSignIn } from '@/hooks/useProviderSignIn';

export function ProviderButtons() {
  const { providers } = useConfig();
  const { start, busy, error } = useProviderSignIn();
  return (
    <>
      <ErrorText>{error?.message}</ErrorText>
      {providers.map(({ id, name }) => (
        <Button key={id} label={`Continue with ${name}`} variant="outlined" busy={busy} onPress={() => start(id)} />
      ))}
    </>
  );
}
