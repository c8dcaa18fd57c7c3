// The routes that Expo Router sees on the web. By itself it makes a script of each route, and puts whatever two
// of them share (the form libraries, the map) into the first load. Here Welcome and Tonight come first, and all
// the others come as one script soon after, so that they also open offline.
import { SECOND_MS } from '@tonight/rules/durations';

import { reachable } from '../api/reachability';

const first = require.context('../../app', true, /^\.\/(\(\w+\)\/)*(_layout|index|welcome)\.jsx$/);
// metro.config.js points each of these imports at laterRoutes.js.
const lazy = require.context('../../app', true, /\.jsx$/, 'lazy');

const load = (route) =>
  first.keys().includes(route) ? first(route) : lazy(route).then((later) => later.routes(route));

export const ctx = Object.assign(load, { keys: lazy.keys });

// If this fails, it is tried again when the server is back, or when a route is opened.
const preload = () => import('./laterRoutes').catch(() => {});
setTimeout(preload, SECOND_MS);
reachable.subscribe((isBack) => isBack && preload());
