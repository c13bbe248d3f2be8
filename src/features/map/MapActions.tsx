import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button, ButtonRow } from '../../ui/Button';
import { useMissingPositionAccess } from '../position/useMissingPositionAccess';
import { useNearbyDrop } from '../position/useNearbyDrop';
import { AccessButton } from '../readiness/AccessButton';
import { AnchorDownButton } from './AnchorDownButton';

interface Props {
  readonly onSetWatch: () => void;
  readonly onClearDrop: () => void;
}

export function MapActions({ onSetWatch, onClearDrop }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const missingAccess = useMissingPositionAccess();
  const hasDrop = useNearbyDrop() !== null;
  const logButton = (
    <Button label={t('map.log')} icon="book-open-variant" onPress={() => navigation.navigate('LogList')} />
  );

  if (missingAccess) {
    return (
      <>
        {logButton}
        <AccessButton missingAccess={missingAccess} />
      </>
    );
  }
  return (
    <>
      <ButtonRow>
        {hasDrop ? <Button label={t('drop.clear')} icon="close" onPress={onClearDrop} /> : <AnchorDownButton />}
        {logButton}
      </ButtonRow>
      <Button label={t('map.setWatch')} icon="anchor" variant="primary" onPress={onSetWatch} />
    </>
  );
}
