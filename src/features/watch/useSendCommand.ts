import { useServices } from '../../store/ServicesContext';
import type { WatchCommand } from '../../lib/watch/reduceWatch';
import { useRunAction } from '../../ui/useRunAction';

export function useSendCommand(): (command: WatchCommand) => void {
  const { watch } = useServices();
  const runAction = useRunAction();
  return (command) => runAction(watch.sendCommand(command));
}
