import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import licences from '../features/about/licences.json';
import { useTranslator } from '../i18n/TranslatorContext';
import { Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen, ScreenContent } from '../ui/Screen';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Screen title={t('about.licences')} onBack={navigation.goBack}>
      <ScreenContent>
        <Section>
          {licences.map(({ name, notice }) => (
            <ListRow key={name} title={name} detail={notice} />
          ))}
        </Section>
      </ScreenContent>
    </Screen>
  );
}
