import { HOUR_MS } from '@tonight/rules/durations';

/** The limit on one way of starting a sign-in. It is roomy, because a bar full of people shares one network address. */
export const fromOneNetwork = (name) => ({
  name,
  max: 600,
  windowMs: HOUR_MS,
  message: 'Too many sign-ins have come from this network. Try again later, or on mobile data.',
});
