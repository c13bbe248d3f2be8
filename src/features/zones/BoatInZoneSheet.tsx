import type { ReactElement } from 'react';

import { getZoneLabel } from '../../i18n/describeZoneName';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Zone } from '../../lib/watch/zone';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface Props {
  /** The member of `zones` that the boat touches. */
  readonly zone: Zone;
  readonly zones: readonly Zone[];
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function BoatInZoneSheet({ zone, zones, ...sheetProps }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const name = getZoneLabel(translator, zone, zones);
  return <ConfirmSheet {...sheetProps} title={t('zones.touchedTitle')} body={t('zones.touchedBody', { name })} />;
}
