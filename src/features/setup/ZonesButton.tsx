import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { IconButton } from '../../ui/IconButton';

export function ZonesButton(props: { readonly isDisabled?: boolean; readonly onPress: () => void }): ReactElement {
  const { t } = useTranslator();
  return <IconButton {...props} icon="shape-polygon-plus" label={t('zones.title')} />;
}
