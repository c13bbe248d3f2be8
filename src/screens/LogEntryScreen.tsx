import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactElement } from 'react';

import { EntryView } from '../features/log/entry/EntryView';
import { LoadFailure } from '../features/log/LoadFailure';
import { useLogQuery } from '../features/log/useLogQuery';
import { useTranslator } from '../i18n/TranslatorContext';
import type { RootStackParamList } from '../navigation/routes';
import type { LogService } from '../services/log/logService';
import { Button } from '../ui/Button';
import { Loading } from '../ui/Loading';
import { Message } from '../ui/Message';
import { Screen, ScreenContent } from '../ui/Screen';

export function LogEntryScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'LogEntry'>): ReactElement {
  const { t } = useTranslator();
  const { logEntryId, isEditing = false } = route.params;
  const readEntry = useCallback((log: LogService) => log.readEntry(logEntryId), [logEntryId]);
  const { data: entry, hasFailed, retry } = useLogQuery(readEntry);

  if (entry) return <EntryView key={entry.id} entry={entry} isInitiallyEditing={isEditing} />;
  return (
    <Screen title={t('log.title')} onBack={navigation.goBack}>
      {entry === undefined && (hasFailed ? <LoadFailure onRetry={retry} /> : <Loading />)}
      {entry === null && (
        <ScreenContent>
          <Message icon="trash-can-outline" title={t('entry.goneTitle')}>
            <Button label={t('common.close')} onPress={navigation.goBack} />
          </Message>
        </ScreenContent>
      )}
    </Screen>
  );
}
