import { useSquadEvents, useSquads } from '@/hooks/useSquads';
import { useTabBadge } from '@/hooks/useTabBadge';

/** Keeps squads live, and counts the invitations that wait for an answer. */
export default function Squads() {
  const { squads = [], nights = [] } = useSquads().data ?? {};
  const waiting = [...squads, ...nights].filter(({ role, state }) => role === 'invited' || state === 'received');
  useSquadEvents();
  useTabBadge('squads', waiting.length);
  return null;
}
