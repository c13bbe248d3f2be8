import { hasCurrentFix } from '../../lib/watch/selectors';
import { useWatch } from '../../store/hooks';
import { useServices } from '../../store/ServicesContext';
import { useRunAction } from '../../ui/useRunAction';

/** Returns a function that marks the current position as the drop, or null while there is no current fix. */
export function useMarkDrop(): (() => void) | null {
  const { watch, devices } = useServices();
  const runAction = useRunAction();
  const position = useWatch((state) => (hasCurrentFix(state) ? state.fix : null));
  if (!position) return null;
  // The skipper is looking at the bow, so the phone confirms by vibration.
  return () =>
    runAction(
      Promise.all([watch.sendCommand({ type: 'markAnchorDrop', position }), devices.haptics.vibrateConfirmation()]),
    );
}
