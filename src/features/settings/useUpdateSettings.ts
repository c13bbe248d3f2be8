import type { Settings } from '../../lib/settings';
import { useServices } from '../../store/ServicesContext';
import { useRunAction } from '../../ui/useRunAction';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  const runAction = useRunAction();
  return (changes) => runAction(settings.updateSettings(changes), 'common.saveFailed');
}
