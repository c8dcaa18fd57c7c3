import { useCallback, useEffect, useState } from 'react';

import { useStore } from './useStore';
import { askForAccess, checkAccess, readPosition, standInPosition } from '@/src/services/location';
import { onAccessMayHaveChanged } from '@/src/services/locationSettings';
import { createStore } from '@/src/utils/store';

const deviceAccess = createStore('checking');

async function refreshAccess() {
  const access = await checkAccess();
  deviceAccess.set(access);
  return access;
}

/** The position if it can be had without a prompt, else null. */
async function locateQuietly() {
  return standInPosition.get() ?? ((await refreshAccess()) === 'granted' ? readPosition() : null);
}

/**
 * Render `<LocationPrompt location={…} />` wherever `locate` is used: it draws the explainer and each problem.
 *
 * - `access`: 'checking', 'unasked', 'granted', 'denied' or 'servicesOff'. It follows changes made in Settings.
 * - `problem`: null, 'denied', 'servicesOff' or 'timedOut'.
 * - `locate()` explains and asks if it must, and gives `{ lat, lon, approximate }` or null. It never rejects.
 * - `locateQuietly()` does the same with no prompt and no `problem`.
 */
export function useLocation() {
  const standIn = useStore(standInPosition);
  const onDevice = useStore(deviceAccess);
  const [explainer, setExplainer] = useState(null);
  const [attempt, setAttempt] = useState({});
  const access = standIn ? 'granted' : onDevice;

  useEffect(() => {
    refreshAccess();
    return onAccessMayHaveChanged(refreshAccess);
  }, []);

  const locate = useCallback(async () => {
    async function gainAccess() {
      const before = await refreshAccess();
      if (before === 'granted' || before === 'servicesOff') return before;
      if (before === 'unasked') {
        const agreed = await new Promise((answer) => setExplainer({ answer }));
        setExplainer(null);
        if (!agreed) return before;
      }
      const after = await askForAccess();
      deviceAccess.set(after);
      return after;
    }

    if (standInPosition.get()) return standInPosition.get();
    setAttempt({ locating: true });
    const granted = (await gainAccess()) === 'granted';
    const position = granted ? await readPosition() : standInPosition.get();
    setAttempt({ timedOut: granted && !position });
    return position;
  }, []);

  const barred = access === 'denied' || access === 'servicesOff';
  return {
    access,
    problem: barred ? access : attempt.timedOut && !standIn ? 'timedOut' : null,
    locating: Boolean(attempt.locating),
    explainer,
    locate,
    locateQuietly,
  };
}
