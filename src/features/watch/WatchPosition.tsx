import type { ReactElement } from 'react';

import { describePositionAge } from '../../i18n/describeWatch';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';
import { PositionButton } from '../position/PositionButton';

/** The boat's position for a radio call. A stale one states its age. */
export function WatchPosition({ color }: { readonly color?: string }): ReactElement | null {
  const translator = useTranslator();
  const props = useWatch((watch) => ({
    position: watch.fix,
    label: describePositionAge(watch, translator) ?? undefined,
  }));
  return props && <PositionButton {...props} color={color} />;
}
