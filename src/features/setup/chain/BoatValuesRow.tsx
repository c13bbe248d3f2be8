import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { DEFAULT_BOW_HEIGHT_M } from '../../../lib/setup/chainPlan';
import { useSettings } from '../../../store/hooks';
import { NavigationRow } from '../../../ui/ListRow';

/** Lists the boat's values in the calculation, and asks for those that are missing. */
export function BoatValuesRow({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { t, formatExactLength } = useTranslator();
  const { bowHeightM, draughtM, chainOnBoardM } = useSettings();
  const values = [
    t(bowHeightM === null ? 'chain.bowAssumed' : 'chain.bow', {
      length: formatExactLength(bowHeightM ?? DEFAULT_BOW_HEIGHT_M),
    }),
    draughtM === null ? t('chain.addDraught') : t('chain.draught', { length: formatExactLength(draughtM) }),
    chainOnBoardM === null ? t('chain.addOnBoard') : t('chain.onBoard', { length: formatExactLength(chainOnBoardM) }),
  ];
  return (
    <NavigationRow icon="sail-boat" title={t('onboarding.boatTitle')} detail={values.join(' · ')} onPress={onPress} />
  );
}
