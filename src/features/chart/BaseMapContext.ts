import { createContext } from 'react';

import { DEFAULT_SETTINGS, type Settings } from '../../lib/settings';

/** What a map draws below the overlay. */
export type BaseMap = Pick<Settings, 'chartLayer' | 'areSeamarksShown'>;

export const BaseMapContext = createContext<BaseMap>(DEFAULT_SETTINGS);
