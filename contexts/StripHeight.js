import { createContext } from 'react';

/** How far the offline strip has pushed the screens down the window. */
export const StripHeight = createContext(0);
