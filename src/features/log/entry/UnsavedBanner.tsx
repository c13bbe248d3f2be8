import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { usePalette } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { useContentStyle } from '../../../ui/Screen';
import type { EntryDraft } from './useEntryDraft';

/** Stands between the header and the scrolling content, so that it is seen from any field. */
export function UnsavedBanner({ draft }: { readonly draft: EntryDraft }): ReactElement | null {
  const { t } = useTranslator();
  const palette = usePalette();
  const contentStyle = useContentStyle();
  if (!draft.hasSaveFailed) return null;
  return (
    <View role="alert" style={[contentStyle, { flexGrow: 0, paddingBottom: SPACING.sm }]}>
      <Banner tone="danger" icon="alert" text={t('entry.notSaved')}>
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          color={palette.danger}
          isPlain
          onPress={() => draft.updateText(draft.text)}
        />
      </Banner>
    </View>
  );
}
