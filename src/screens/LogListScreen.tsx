import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyLog } from '../features/log/list/EmptyLog';
import { EntryList } from '../features/log/list/EntryList';
import { LoadFailure } from '../features/log/LoadFailure';
import { useEntriesQuery } from '../features/log/logQueries';
import { ShareButton } from '../features/log/ShareButton';
import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../store/ServicesContext';
import { Loading } from '../ui/Loading';
import { Screen } from '../ui/Screen';

export function LogListScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { shareLog } = useServices().log;
  const [searchText, setSearchText] = useState('');
  const { data: entries, isError, isPlaceholderData, refetch } = useEntriesQuery(searchText);
  const isLogEmpty = entries?.length === 0 && searchText === '' && !isPlaceholderData;

  function renderContent(): ReactElement {
    if (isError) return <LoadFailure onRetry={() => void refetch()} />;
    if (!entries) return <Loading />;
    if (isLogEmpty) return <EmptyLog />;
    return <EntryList entries={entries} searchText={searchText} onSearch={setSearchText} />;
  }

  return (
    <Screen
      title={t('log.title')}
      onBack={navigation.goBack}
      actions={entries && !isLogEmpty && <ShareButton label={t('log.exportAll')} onShare={shareLog} />}
    >
      {renderContent()}
    </Screen>
  );
}
