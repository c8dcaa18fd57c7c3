import { useMe } from './useMe';
import { useStore } from './useStore';
import { useAccount } from '@/contexts/AccountContext';
import { suspension, turnedAwayAsMinor } from '@/src/services/session';

/** The routes that belong to each stage of an account. Another stage's address leads to this stage's first. */
export const STAGE_ROUTES = {
  ready: ['(member)'],
  signedOut: ['welcome', 'sign-in'],
  age: ['age'],
  profile: ['setup'],
  underage: ['adults-only'],
  suspended: ['suspended'],
};

/** Where this person stands, and the address at which that starts. `stage` is undefined until `me` is known. */
export function useStage() {
  const { accountId } = useAccount();
  const step = useMe()?.step;
  const signedOut = useStore(turnedAwayAsMinor) ? 'underage' : 'signedOut';
  const signedIn = useStore(suspension) ? 'suspended' : step;
  const stage = accountId ? signedIn : signedOut;
  return { stage, home: !stage || stage === 'ready' ? '/' : `/${STAGE_ROUTES[stage][0]}` };
}
