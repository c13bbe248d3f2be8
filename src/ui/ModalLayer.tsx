import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface LayerStack {
  readonly isRouteFocused: boolean;
  /** The open sheets and overlays, bottom first. */
  readonly layerIds: readonly string[];
  readonly setLayerIds: Dispatch<SetStateAction<readonly string[]>>;
}

/** Outside the navigator there is no provider, and nothing is covered. */
const LayerStackContext = createContext<LayerStack | null>(null);
/** Undefined in the route's own content. */
const LayerIdContext = createContext<string | undefined>(undefined);

/** Tracks the sheets and overlays of one route. */
export function LayerStackProvider({
  isRouteFocused,
  children,
}: {
  readonly isRouteFocused: boolean;
  readonly children: ReactNode;
}): ReactElement {
  const [layerIds, setLayerIds] = useState<readonly string[]>([]);
  const stack = useMemo(() => ({ isRouteFocused, layerIds, setLayerIds }), [isRouteFocused, layerIds]);
  return <LayerStackContext value={stack}>{children}</LayerStackContext>;
}

/** While mounted, covers the route's content and every layer that opened earlier. */
export function ModalLayer({ children }: { readonly children: ReactNode }): ReactElement {
  const layerId = useId();
  const setLayerIds = useContext(LayerStackContext)?.setLayerIds;
  useLayoutEffect(() => {
    setLayerIds?.((layerIds) => [...layerIds, layerId]);
    return () => setLayerIds?.((layerIds) => layerIds.filter((id) => id !== layerId));
  }, [layerId, setLayerIds]);
  return <LayerIdContext value={layerId}>{children}</LayerIdContext>;
}

export function useIsRouteFocused(): boolean {
  return useContext(LayerStackContext)?.isRouteFocused ?? true;
}

/**
 * True while a sheet, an overlay or another route lies above the caller. Pass it to `aria-hidden`: TalkBack ignores
 * `accessibilityViewIsModal`, which only iOS implements.
 */
export function useIsCovered(): boolean {
  const stack = useContext(LayerStackContext);
  const layerId = useContext(LayerIdContext);
  return stack !== null && (!stack.isRouteFocused || stack.layerIds.at(-1) !== layerId);
}
