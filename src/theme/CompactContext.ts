import { createContext, useContext } from 'react';

/** True on a small phone, where large type and paddings shrink to leave the chart some room. */
export const CompactContext = createContext(false);

export function isCompactFrame({ width, height }: { readonly width: number; readonly height: number }): boolean {
  return width < 360 || height < 660;
}

export function useIsCompact(): boolean {
  return useContext(CompactContext);
}
