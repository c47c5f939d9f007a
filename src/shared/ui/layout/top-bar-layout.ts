import { createContext } from 'react';

/** The window coordinates of the bars above the screens. Both are 0 while no bar is shown. */
export const TopBarLayoutContext = createContext({ y: 0, height: 0 });
