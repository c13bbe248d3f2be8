import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { usePalette } from '../../theme/ThemeContext';
import { MIN_TARGET_SIZE } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { useRunAction } from '../../ui/useRunAction';

interface Props {
  readonly label: string;
  readonly onShare: () => Promise<void>;
}

/** A header button that is replaced by a spinner while the file is written. */
export function ShareButton({ label, onShare }: Props): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const runAction = useRunAction();
  const [isBusy, setBusy] = useState(false);

  function startSharing(): void {
    setBusy(true);
    runAction(
      onShare().finally(() => setBusy(false)),
      'log.exportFailed',
    );
  }

  if (isBusy) return <ActivityIndicator color={palette.primary} aria-label={t('common.loading')} style={styles.busy} />;
  return <IconButton icon="export-variant" label={label} isPlain onPress={startSharing} />;
}

const styles = StyleSheet.create({
  busy: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
