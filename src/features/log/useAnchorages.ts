export function useAnchorages(): undefined {
  return undefined;
}
