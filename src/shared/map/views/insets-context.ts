import { createContext } from 'react';

/** The camera's insets, and the height of the sheet, above which the legend is drawn. */
export const MapInsetsContext = createContext({ top: 0, bottom: 0, sheetHeight: 0 });
