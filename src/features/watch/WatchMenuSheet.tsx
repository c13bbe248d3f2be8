import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';
import { Section } from '../../ui/Card';
import { NavigationRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { PositionButton } from '../position/PositionButton';

interface Props {
  /** Absent if there is no change to undo. */
  readonly onUndo?: () => void;
  readonly onClose: () => void;
}

export function WatchMenuSheet({ onUndo, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const fix = useWatch((watch) => watch.fix);
  const createClosingHandler = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={t('common.more')} onClose={onClose}>
      {fix && <PositionButton position={fix} />}
      <Section>
        {onUndo && <NavigationRow icon="undo" title={t('watch.undoChange')} onPress={createClosingHandler(onUndo)} />}
        <NavigationRow
          icon="shape-polygon-plus"
          title={t('zones.title')}
          onPress={createClosingHandler(() => navigation.navigate('EditZones'))}
        />
        <NavigationRow
          icon="book-open-variant"
          title={t('log.title')}
          onPress={createClosingHandler(() => navigation.navigate('LogList'))}
        />
        <NavigationRow
          icon="cog-outline"
          title={t('settings.title')}
          onPress={createClosingHandler(() => navigation.navigate('Settings'))}
        />
      </Section>
    </Sheet>
  );
}
