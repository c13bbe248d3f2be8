import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSendCommand } from '../features/watch/useSendCommand';
import { useWatchScene } from '../features/watch/useWatchScene';
import { ZoneEditor } from '../features/zones/ZoneEditor';
import { isAnchorSource } from '../lib/watch/circle';
import type { Zone } from '../lib/watch/zone';
import { useWatch } from '../store/hooks';

/** The watch keeps its areas until Apply. The Alarm screen opens above this route, so the draft outlives an alarm. */
export function EditZonesScreen(): ReactElement | null {
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const scene = useWatchScene();
  const watch = useWatch(({ circle, zones, anchoring, settings, pause, away }) => ({
    circle,
    initialZones: zones,
    isCentreAnchor: isAnchorSource(anchoring.centreSource),
    boatLengthM: settings.boatLengthM,
    isArmed: !pause && !away,
  }));
  if (!watch) return null;

  function applyZones(zones: readonly Zone[]): void {
    sendCommand({ type: 'editZones', zones });
    navigation.goBack();
  }

  return (
    <ZoneEditor
      {...watch}
      scene={scene}
      boatPosition={scene.boat?.position ?? null}
      onApply={applyZones}
      onCancel={navigation.goBack}
    />
  );
}
