import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { beginProviderSignIn } from '@/src/api/account';
import { PROVIDER_PLATFORM, visitProvider } from '@/src/services/providerBrowser';
import { vault } from '@/src/services/vault';

// On the device, because the page is left, and Android may end the app, while the provider is open.
const ATTEMPT_KEY = 'tonight.providerAttempt';
// Android delivers an answer twice: to the browser call, and as a link to Welcome.
const answersTaken = new Set();

/** For Welcome, whose `answer` parameter is where every provider sign-in comes back. */
export function useProviderSignIn() {
  const { signIn } = useAccount();
  const { answer } = useLocalSearchParams();

  const { mutate: finish, ...finishing } = useMutation({
    async mutationFn(given) {
      const attempt = await vault.read(ATTEMPT_KEY);
      await vault.erase(ATTEMPT_KEY);
      router.setParams({ answer: undefined });
      await signIn({ provider: 'oidc', attempt, answer: given });
    },
  });

  const starting = useMutation({
    async mutationFn(provider) {
      finishing.reset();
      const { url, attempt } = await beginProviderSignIn(provider, PROVIDER_PLATFORM);
      await vault.write(ATTEMPT_KEY, attempt);
      const given = await visitProvider(url);
      if (given) router.setParams({ answer: given });
    },
  });

  useEffect(() => {
    if (!answer || answersTaken.has(answer)) return;
    answersTaken.add(answer);
    finish(answer);
  }, [answer, finish]);

  return {
    start: starting.mutate,
    busy: starting.isPending || finishing.isPending,
    error: starting.error ?? finishing.error,
  };
}
