import type { ReactElement } from 'react';

import type { MessageKey } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ReadinessCheck } from '../../lib/readiness';
import { useServices } from '../../store/ServicesContext';
import { useDeviceModel, useSettings } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { ListRow } from '../../ui/ListRow';
import { RemedyLink } from './RemedyLink';

export function ReadinessRow({ check }: { readonly check: ReadinessCheck }): ReactElement {
  const { id, problem } = check;
  const { t, formatPercent } = useTranslator();
  const palette = usePalette();
  const { phoneStatus } = useServices();
  const { isVolumeOverridden } = useSettings();
  const levelPct = useDeviceModel(({ status }) => status?.battery?.levelPct ?? null);
  const title = t(`readiness.${id}`);

  return (
    <ListRow
      title={title}
      detail={t(getDetailKey(check, isVolumeOverridden), { level: levelPct === null ? '–' : formatPercent(levelPct) })}
      icon={problem ? 'alert' : 'check-circle'}
      iconColor={problem ? palette.warning : palette.success}
    >
      {problem && phoneStatus.hasRemedy(problem) && <RemedyLink problem={problem} rowTitle={title} />}
    </ListRow>
  );
}

function getDetailKey({ id, problem }: ReadinessCheck, isVolumeOverridden: boolean): MessageKey {
  switch (problem) {
    case null:
      if (id === 'charger') return 'readiness.charging';
      return id === 'volume' && isVolumeOverridden ? 'readiness.volumeOverridden' : `readiness.${id}Ok`;
    case 'foreground':
    case 'background':
      return 'access.backgroundBody';
    case 'serviceOff':
    case 'approximate':
      return `access.${problem}Title`;
    default:
      return `readiness.${problem}`;
  }
}
