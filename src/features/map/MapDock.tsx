import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { createStayPreset, type SetupPreset } from '../../lib/setup/preset';
import { useSettings, useWatchModel } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { Banner } from '../../ui/Banner';
import { LinkButton } from '../../ui/LinkButton';
import { Text } from '../../ui/Text';
import { PlaceCard } from '../log/place/PlaceCard';
import { usePlaceNear } from '../log/place/usePlaceNear';
import { PositionButton } from '../position/PositionButton';
import { useLivePosition } from '../position/useLivePosition';
import { useMissingPositionAccess } from '../position/useMissingPositionAccess';
import { useNearbyDrop } from '../position/useNearbyDrop';
import { LinkRow } from '../setup/LinkRow';
import { DropDock } from './DropDock';

export type MapSheetName = 'clearDrop' | 'chain' | 'bowOffset';

interface Props {
  readonly preset: SetupPreset | null;
  readonly onUsePreset: (preset: SetupPreset) => void;
  readonly onOpenSheet: (name: MapSheetName) => void;
}

export function MapDock({ preset, onUsePreset, onOpenSheet }: Props): ReactElement {
  const { t, formatDate, formatLength } = useTranslator();
  const { bowOffsetM } = useSettings();
  const missingAccess = useMissingPositionAccess();
  const nearbyDrop = useNearbyDrop();
  const place = usePlaceNear(useLivePosition().fix);
  const unusedDrop = useWatchModel(({ drop }) => (nearbyDrop ? null : drop));

  if (missingAccess)
    return <Explanation title={t(`access.${missingAccess}Title`)} body={t(`access.${missingAccess}Body`)} />;
  const chainLabel = preset?.chainM ? t('chain.planned', { length: formatLength(preset.chainM) }) : t('chain.title');
  return (
    <>
      {unusedDrop && (
        <Banner tone="neutral" text={t('drop.unused', { time: formatDate(unusedDrop.dropFix.timeMs, 'time') })}>
          <LinkButton label={t('drop.clear')} isCompact onPress={() => onOpenSheet('clearDrop')} />
        </Banner>
      )}
      {place && !nearbyDrop && <PlaceCard place={place} onUse={() => onUsePreset(createStayPreset(place.setup))} />}
      {nearbyDrop ? <DropDock drop={nearbyDrop} /> : <CurrentPosition />}
      <LinkRow>
        <LinkButton label={chainLabel} icon="link-variant" isCompact onPress={() => onOpenSheet('chain')} />
        {nearbyDrop && bowOffsetM === null && (
          <LinkButton
            label={t('setup.askBowOffset')}
            icon="cellphone-marker"
            isCompact
            onPress={() => onOpenSheet('bowOffset')}
          />
        )}
      </LinkRow>
    </>
  );
}

function CurrentPosition(): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const { fix, currentFix } = useLivePosition();
  if (!fix) return <Explanation title={t('gps.waiting')} body={t('gps.waitingHint')} />;
  return <PositionButton position={fix} color={currentFix ? undefined : palette.secondaryText} />;
}

function Explanation({ title, body }: { readonly title: string; readonly body: string }): ReactElement {
  return (
    <>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text isSecondary>{body}</Text>
    </>
  );
}
