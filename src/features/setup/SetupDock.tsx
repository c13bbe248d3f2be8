import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Place } from '../../lib/log/places';
import { createStayPreset } from '../../lib/setup/preset';
import { useSettings } from '../../store/hooks';
import { useIsCompact } from '../../theme/CompactContext';
import { LinkButton } from '../../ui/LinkButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PlaceCard } from '../log/place/PlaceCard';
import { ClassicFields } from './ClassicFields';
import { LinkRow } from './LinkRow';
import { RadiusControl } from './RadiusControl';
import { SetupSummary } from './SetupSummary';
import type { SetupForm } from './useSetupForm';

const MODES = ['simple', 'classic'] as const;

export type SetupSheetName = 'boat' | 'heading' | 'chain';

interface Props {
  readonly form: SetupForm;
  readonly place: Place | null;
  /** Undefined without a circle or a position. */
  readonly alarmRadiusM: number | undefined;
  readonly onOpenSheet: (name: SetupSheetName) => void;
}

export function SetupDock({ form, place, alarmRadiusM, onOpenSheet }: Props): ReactElement {
  const { t, formatExactLength } = useTranslator();
  const { boatLengthM } = useSettings();
  const isCompact = useIsCompact();
  const placeCard = place && <PlaceCard place={place} onUse={() => form.applyPreset(createStayPreset(place.setup))} />;
  return (
    <>
      {!isCompact && placeCard}
      <SegmentedControl
        label={t('setup.mode')}
        choices={MODES.map((value) => ({ value, label: t(`setup.${value}`) }))}
        value={form.mode}
        onChange={form.setMode}
      />
      {form.mode === 'simple' ? (
        <RadiusControl radiusM={form.simple.radiusM} onChange={form.simple.chooseRadius} />
      ) : (
        <ClassicFields form={form.classic} onPointPhone={() => onOpenSheet('heading')} />
      )}
      <SetupSummary form={form} alarmRadiusM={alarmRadiusM} />
      <LinkRow>
        <LinkButton label={t('chain.title')} icon="link-variant" isCompact onPress={() => onOpenSheet('chain')} />
        <LinkButton
          label={t('setup.boat', { length: formatExactLength(boatLengthM) })}
          icon="sail-boat"
          isCompact
          onPress={() => onOpenSheet('boat')}
        />
      </LinkRow>
      {/* On a small phone the dock scrolls, and the radius and its warning must stay visible. */}
      {isCompact && placeCard}
    </>
  );
}
