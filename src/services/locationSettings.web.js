import { onForeground } from './foreground';

export const SETTINGS_HELP = {
  denied: "Open this site's settings from the icon beside the address, and allow Location.",
  servicesOff: "This browser can't share a location. Open Tonight in another one.",
};

/** A page can't open the browser's settings. */
export const openLocationSettings = null;

export function onAccessMayHaveChanged(listener) {
  const permission = navigator.permissions?.query({ name: 'geolocation' }).catch(() => null);
  permission?.then((status) => status?.addEventListener('change', listener));
  const stop = onForeground(listener);
  return () => {
    stop();
    permission?.then((status) => status?.removeEventListener('change', listener));
  };
}
