import type { ReactElement } from 'react';

import type { MessageKey } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ReadinessCheck } from '../../lib/readiness';
import { useServices } from '../../store/ServicesContext';
import { useDeviceModel, useSettings } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { LinkButton } from '../../ui/LinkButton';
import { ListRow } from '../../ui/ListRow';
import { useRunAction } from '../../ui/useRunAction';

export function ReadinessRow({ check }: { readonly check: ReadinessCheck }): ReactElement {
  const { id, problem } = check;
  const { t, formatPercent } = useTranslator();
  const palette = usePalette();
  const { phoneStatus } = useServices();
  const { isVolumeOverridden } = useSettings();
  const levelPct = useDeviceModel(({ status }) => status?.battery?.levelPct ?? null);
  const runAction = useRunAction();
  const title = t(`readiness.${id}`);

  return (
    <ListRow
      title={title}
      detail={t(getDetailKey(check, isVolumeOverridden), { level: levelPct === null ? '–' : formatPercent(levelPct) })}
      icon={problem ? 'alert' : 'check-circle'}
      iconColor={problem ? palette.warning : palette.success}
    >
      {problem && phoneStatus.hasRemedy(problem) && (
        <LinkButton
          label={t('readiness.fix')}
          accessibilityLabel={`${t('readiness.fix')}: ${title}`}
          onPress={() => runAction(phoneStatus.applyRemedy(problem))}
        />
      )}
    </ListRow>
  );
}

function getDetailKey({ id, problem }: ReadinessCheck, isVolumeOverridden: boolean): MessageKey {
  switch (problem) {
    case null:
      if (id === 'charger') return 'readiness.charging';
      return id === 'volume' && isVolumeOverridden ? 'readiness.volumeOverridden' : `readiness.${id}Ok`;
    case 'serviceOff':
    case 'foreground':
    case 'approximate':
    case 'background':
      return `access.${problem}Title`;
    default:
      return `readiness.${problem}`;
  }
}
