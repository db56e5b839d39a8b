import {createContext} from 'react';

/** False inside a screen that stays mounted behind another. */
export const InViewContext = createContext(true);
