import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';
import { LinkButton } from '../../ui/LinkButton';
import { FieldError, NumberField } from '../../ui/NumberField';
import { StatRow } from '../../ui/StatTile';
import { LinkRow } from './LinkRow';
import type { ClassicForm } from './useClassicForm';

interface Props {
  readonly form: ClassicForm;
  readonly onPointPhone: () => void;
}

export function ClassicFields({ form, onPointPhone }: Props): ReactElement {
  const { t } = useTranslator();
  const { bearing, bearingReference, markBearingDeg, chain, depth } = form;
  const isMagnetic = bearingReference === 'magnetic';
  const referenceLabel = t(isMagnetic ? 'setup.bearingMagnetic' : 'setup.bearingTrue');

  return (
    <>
      <StatRow>
        <NumberField
          input={bearing}
          placeholder={markBearingDeg?.toString()}
          unitLabel={`°${t(`units.${bearingReference}`)}`}
        />
        <NumberField input={chain} />
        <NumberField input={depth} />
      </StatRow>
      <FieldError input={bearing} />
      <FieldError input={chain} />
      <FieldError input={depth} />
      {chain.value !== null && depth.value !== null && chain.value <= depth.value && (
        <Banner tone="warning" icon="alert" text={t('setup.shortChain')} />
      )}
      <LinkRow>
        <LinkButton label={t('setup.pointPhone')} icon="compass-outline" isCompact onPress={onPointPhone} />
        <LinkButton
          label={referenceLabel}
          accessibilityLabel={`${t('setup.bearingReference')}: ${referenceLabel}`}
          icon="swap-horizontal"
          isCompact
          onPress={() => form.setBearingReference(isMagnetic ? 'true' : 'magnetic')}
        />
      </LinkRow>
    </>
  );
}
