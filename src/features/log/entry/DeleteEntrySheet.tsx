import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { useServices } from '../../../store/ServicesContext';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { useRunAction } from '../../../ui/useRunAction';

interface Props {
  readonly logEntryId: string;
  readonly onClose: () => void;
}

export function DeleteEntrySheet({ logEntryId, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { log } = useServices();
  const runAction = useRunAction();

  async function deleteEntry(): Promise<void> {
    await log.deleteEntry(logEntryId);
    // `goBack` removes the topmost route, and an alarm may have opened meanwhile.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ConfirmSheet
      title={t('entry.deleteTitle')}
      body={t('entry.deleteBody')}
      confirmLabel={t('entry.deleteConfirm')}
      isDestructive
      onConfirm={() => runAction(deleteEntry())}
      onClose={onClose}
    />
  );
}
