import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { useLivePosition } from '../position/useLivePosition';
import { useMissingPositionAccess } from '../position/useMissingPositionAccess';
import { AccessButton } from '../readiness/AccessButton';

interface Props {
  readonly isBusy: boolean;
  readonly onPress: () => void;
}

/** Start, or the remedy if location access prevents a position. */
export function StartButton(props: Props): ReactElement {
  const { t } = useTranslator();
  const { currentFix } = useLivePosition();
  const missingAccess = useMissingPositionAccess();
  if (missingAccess) return <AccessButton missingAccess={missingAccess} />;
  return (
    <Button
      {...props}
      label={t(currentFix ? 'setup.start' : 'gps.waiting')}
      variant="primary"
      isDisabled={!currentFix}
    />
  );
}
