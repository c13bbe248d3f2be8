import { formatWatchTime } from '../../i18n/describeTime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';

/** The time of the pending "Anchor down" mark as text, or null if there is none. */
export function useMarkTime(): string | null {
  const translator = useTranslator();
  return useWatch((watch) => {
    const { pendingDrop } = watch.anchoring;
    return pendingDrop && formatWatchTime(watch, pendingDrop.timeMs, translator);
  });
}
