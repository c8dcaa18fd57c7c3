import { useStore } from './useStore';
import { reachable } from '@/src/api/reachability';

/** True while our server can't be reached. */
export function useOffline() {
  return !useStore(reachable);
}
