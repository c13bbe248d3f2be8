import type { ReactElement } from 'react';

import { ResetCentreSheet } from '../alarm/ResetCentreSheet';
import { GoAshoreSheet } from '../ashore/GoAshoreSheet';
import { ReturnSheet } from '../ashore/ReturnSheet';
import { ReadinessSheet } from '../readiness/ReadinessSheet';
import { FinishWeighingSheet } from './FinishWeighingSheet';
import { PauseSheet } from './PauseSheet';
import { StopSheet } from './StopSheet';

export type WatchSheetName = 'readiness' | 'pause' | 'goAshore' | 'return' | 'resetCentre' | 'stop' | 'finishWeighing';

interface Props {
  readonly name: WatchSheetName;
  /** Null closes the sheet. */
  readonly onChange: (name: WatchSheetName | null) => void;
}

/** The open sheet of Watch Active or of the Alarm screen. */
export function WatchSheet({ name, onChange }: Props): ReactElement {
  const onClose = (): void => onChange(null);
  switch (name) {
    case 'readiness':
      return <ReadinessSheet onClose={onClose} />;
    case 'pause':
      return <PauseSheet onGoAshore={() => onChange('goAshore')} onClose={onClose} />;
    case 'goAshore':
      return <GoAshoreSheet onClose={onClose} />;
    case 'return':
      return <ReturnSheet onClose={onClose} />;
    case 'resetCentre':
      return <ResetCentreSheet onClose={onClose} />;
    case 'stop':
      return <StopSheet onClose={onClose} />;
    case 'finishWeighing':
      return <FinishWeighingSheet onClose={onClose} />;
  }
}
