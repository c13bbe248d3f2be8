import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { EmptyLog } from '../features/log/list/EmptyLog';
import { EntryList } from '../features/log/list/EntryList';
import { LoadFailure } from '../features/log/LoadFailure';
import { ShareButton } from '../features/log/ShareButton';
import { useLogQuery } from '../features/log/useLogQuery';
import { useTranslator } from '../i18n/TranslatorContext';
import type { LogService } from '../services/log/logService';
import { useServices } from '../store/ServicesContext';
import { Loading } from '../ui/Loading';
import { Screen } from '../ui/Screen';

export function LogListScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { shareLog } = useServices().log;
  const [searchText, setSearchText] = useState('');
  const readList = useCallback(
    async (log: LogService) => {
      const entries = await log.listEntries(searchText);
      return { entries, isLogEmpty: entries.length === 0 && searchText === '' };
    },
    [searchText],
  );
  const { data, hasFailed, retry } = useLogQuery(readList);

  function renderContent(): ReactElement {
    if (hasFailed) return <LoadFailure onRetry={retry} />;
    if (!data) return <Loading />;
    if (data.isLogEmpty) return <EmptyLog />;
    return <EntryList entries={data.entries} searchText={searchText} onSearch={setSearchText} />;
  }

  return (
    <Screen
      title={t('log.title')}
      onBack={navigation.goBack}
      actions={data && !data.isLogEmpty && <ShareButton label={t('log.exportAll')} onShare={shareLog} />}
    >
      {renderContent()}
    </Screen>
  );
}
