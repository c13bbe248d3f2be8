import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MessageKey } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';
import { Section } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { NavigationRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { getAvailableUndo } from './getAvailableUndo';
import { WatchPosition } from './WatchPosition';

interface Props {
  readonly onUndo: () => void;
  readonly onStop: () => void;
  readonly onClose: () => void;
}

export function WatchMenuSheet({ onUndo, onStop, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const canUndo = useWatch(getAvailableUndo) !== null;

  function renderRow(icon: IconName, titleKey: MessageKey, runAction: () => void): ReactElement {
    function closeAndRun(): void {
      onClose();
      runAction();
    }
    return <NavigationRow icon={icon} title={t(titleKey)} onPress={closeAndRun} />;
  }

  return (
    <Sheet title={t('common.more')} onClose={onClose}>
      <WatchPosition />
      <Section>
        {canUndo && renderRow('undo', 'watch.undoChange', onUndo)}
        {renderRow('shape-polygon-plus', 'zones.title', () => navigation.navigate('EditZones'))}
        {renderRow('arrow-collapse-up', 'stop.menuTitle', onStop)}
        {renderRow('book-open-variant', 'log.title', () => navigation.navigate('LogList'))}
        {renderRow('cog-outline', 'settings.title', () => navigation.navigate('Settings'))}
      </Section>
    </Sheet>
  );
}
