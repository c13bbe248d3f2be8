import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { EntryGround, EntryRecord } from '../../../lib/log/types';
import { useServices } from '../../../store/ServicesContext';
import { useRunAction } from '../../../ui/useRunAction';

export interface GroundChoice {
  readonly ground: EntryGround;
  readonly onChange: (ground: EntryGround) => void;
}

/** Shows a choice at once, and returns to the stored one if it cannot be written. */
export function useEntryGround({ id, seabed, holding }: EntryRecord): GroundChoice {
  const { log } = useServices();
  const runAction = useRunAction();
  const [savedGround, setSavedGround] = useState<EntryGround>({ seabed, holding });
  const save = useMutation({
    mutationFn: (ground: EntryGround) => log.saveGround(id, ground),
    onSuccess: (_result, ground) => setSavedGround(ground),
    networkMode: 'always',
  });
  return {
    ground: save.isPending ? save.variables : savedGround,
    onChange: (ground) => runAction(save.mutateAsync(ground), 'common.saveFailed'),
  };
}
