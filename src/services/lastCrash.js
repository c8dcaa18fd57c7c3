import { createStore } from '../utils/store';

/** The last error that the app's error screen caught. Caught errors reach no global handler, so reporting follows this. */
export const lastCrash = createStore(null);
