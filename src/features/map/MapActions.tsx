import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { MissingAccess } from '../../lib/readiness';
import { useWatchModel } from '../../store/hooks';
import { Button, ButtonRow } from '../../ui/Button';
import { AccessButton } from '../readiness/AccessButton';
import { AnchorDownButton } from './AnchorDownButton';

interface Props {
  readonly missingAccess: MissingAccess | null;
  readonly onClearDrop: () => void;
}

export function MapActions({ missingAccess, onClearDrop }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const hasDrop = useWatchModel((model) => model.drop !== null);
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
      <Button
        label={t('map.setWatch')}
        icon="anchor"
        variant="primary"
        onPress={() => navigation.navigate('SetWatch')}
      />
    </>
  );
}
