import { useEffect, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDistanceM } from '../../lib/geo/geodesy';
import { useWatch } from '../../store/hooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useSendCommand } from '../watch/useSendCommand';
import { isPhoneOutside } from './isPhoneOutside';

/** Confirms a return while the phone is beyond the alarm ring, because its position then becomes the boat's. */
export function ReturnSheet({ onClose }: { readonly onClose: () => void }): ReactElement | null {
  const { t, formatLength } = useTranslator();
  const sendCommand = useSendCommand();
  const distance = useWatch(({ away, fix }) => away && formatLength(computeDistanceM(away.fix, fix)));
  const isOutside = useWatch(isPhoneOutside);
  useEffect(() => {
    if (!isOutside) onClose();
  }, [isOutside, onClose]);
  if (!isOutside || distance === null) return null;
  return (
    <ConfirmSheet
      title={t('away.outsideTitle')}
      body={t('away.outsideBody', { distance })}
      confirmLabel={t('away.aboard')}
      onConfirm={() => sendCommand({ type: 'resume' })}
      onClose={onClose}
    />
  );
}
