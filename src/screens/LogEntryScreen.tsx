import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EntryView } from '../features/log/entry/EntryView';
import { LoadFailure } from '../features/log/LoadFailure';
import { useEntryQuery } from '../features/log/logQueries';
import { useTranslator } from '../i18n/TranslatorContext';
import type { RootStackParamList } from '../navigation/routes';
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
  const { data: entry, isError, refetch } = useEntryQuery(logEntryId);

  if (entry) return <EntryView key={entry.id} entry={entry} isInitiallyEditing={isEditing} />;
  return (
    <Screen title={t('entry.title')} onBack={navigation.goBack}>
      {entry === undefined && (isError ? <LoadFailure onRetry={() => void refetch()} /> : <Loading />)}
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
