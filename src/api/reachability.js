import { createStore } from '../utils/store';

/** False while our server can't be reached, whatever the phone says of its network. */
export const reachable = createStore(true);
