import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { MissingAccess } from '../../lib/readiness';
import { useWatchModel } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { Text } from '../../ui/Text';
import { PositionButton } from '../position/PositionButton';
import { useLivePosition } from '../position/useLivePosition';
import { DropDock } from './DropDock';

export function MapDock({ missingAccess }: { readonly missingAccess: MissingAccess | null }): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const drop = useWatchModel((model) => model.drop);
  const { fix, freshFix } = useLivePosition();

  if (missingAccess)
    return <Explanation title={t(`access.${missingAccess}Title`)} body={t(`access.${missingAccess}Body`)} />;
  if (drop) return <DropDock drop={drop} fix={fix} />;
  if (!fix) return <Explanation title={t('gps.waiting')} body={t('gps.waitingHint')} />;
  return <PositionButton position={fix} color={freshFix ? undefined : palette.secondaryText} />;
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
