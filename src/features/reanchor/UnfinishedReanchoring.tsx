import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useMarkTime } from './useMarkTime';

/** Shown when the re-anchoring pause has expired after "Anchor down". */
export function UnfinishedReanchoring({ onFinish }: { readonly onFinish: () => void }): ReactElement | null {
  const { t } = useTranslator();
  const time = useMarkTime();
  if (time === null) return null;
  return (
    <>
      <Banner tone="warning" icon="anchor" text={t('reanchor.unfinished', { time })} />
      <Button label={t('reanchor.finish')} variant="primary" onPress={onFinish} />
    </>
  );
}
