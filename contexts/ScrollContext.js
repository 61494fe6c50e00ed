import { createContext } from 'react';

/** Holds `scrollToView(view)` of the enclosing Screen, or null outside a scrolling Screen. */
export const ScrollContext = createContext(null);
