import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ChartLayout } from '../features/layout/ChartLayout';
import { AnchorDownButton } from '../features/map/AnchorDownButton';
import { MapChart } from '../features/map/MapChart';
import { MapDock } from '../features/map/MapDock';
import { GpsPill } from '../features/position/GpsPill';
import { AccessButton } from '../features/readiness/AccessButton';
import { useAccessGap } from '../features/readiness/useReadiness';
import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../services/ServicesContext';
import { useWatchModel } from '../store/hooks';
import { Button, ButtonRow } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { useRunAction } from '../ui/useRunAction';

export function MapScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { watch } = useServices();
  const runAction = useRunAction();
  const hasDrop = useWatchModel((model) => model.drop !== null);
  const [isConfirmingClear, setConfirmingClear] = useState(false);
  // The Map works without background permission; Start asks for it.
  const accessGap = useAccessGap();
  const gap = accessGap === 'background' ? null : accessGap;

  return (
    <ChartLayout
      renderChart={(frame) => (
        <MapChart {...frame} onPressAnchorage={(logEntryId) => navigation.navigate('LogEntry', { logEntryId })} />
      )}
      header={<GpsPill />}
      menuButton={
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      }
      dock={<MapDock gap={gap} />}
      actions={
        <>
          <ButtonRow>
            {!gap &&
              (hasDrop ? (
                <Button label={t('drop.clear')} icon="close" onPress={() => setConfirmingClear(true)} />
              ) : (
                <AnchorDownButton />
              ))}
            <Button label={t('map.log')} icon="book-open-variant" onPress={() => navigation.navigate('LogList')} />
          </ButtonRow>
          {gap ? (
            <AccessButton gap={gap} />
          ) : (
            <Button
              label={t('map.setWatch')}
              icon="anchor"
              variant="primary"
              onPress={() => navigation.navigate('SetWatch')}
            />
          )}
        </>
      }
    >
      {isConfirmingClear && (
        <ConfirmSheet
          title={t('drop.clearTitle')}
          body={t('drop.clearBody')}
          confirmLabel={t('drop.clear')}
          isDestructive
          onConfirm={() => runAction(watch.clearDrop())}
          onClose={() => setConfirmingClear(false)}
        />
      )}
    </ChartLayout>
  );
}
