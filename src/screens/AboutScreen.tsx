import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import logo from '../../assets/logo.png';
import type { MessageKey } from '../i18n/translator';
import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../store/ServicesContext';
import { useThemeName } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { Card, Section } from '../ui/Card';
import { NavigationRow } from '../ui/ListRow';
import { Screen, ScreenContent } from '../ui/Screen';
import { Text } from '../ui/Text';

const TOPICS: readonly (readonly [title: MessageKey, ...paragraphs: MessageKey[]])[] = [
  ['about.seamanshipTitle', 'about.seamanship'],
  ['about.decidesTitle', 'about.decidesDrag', 'about.decidesCreep', 'about.decidesBlind'],
  [
    'about.privacyTitle',
    'about.privacy',
    'about.privacyLocation',
    'about.privacySensors',
    'about.privacyNetwork',
    'about.privacyDeletion',
  ],
  ['about.creditsTitle', 'about.credits'],
];

export function AboutScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { appVersion } = useServices().devices.system;
  const isNightTheme = useThemeName() === 'night';

  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <ScreenContent>
        <View style={styles.identity}>
          {!isNightTheme && <Image source={logo} alt="" style={styles.logo} />}
          <View>
            <Text variant="title">Swingroom</Text>
            <Text isSecondary>{t('about.version', { version: appVersion })}</Text>
          </View>
        </View>
        {TOPICS.map(([title, ...paragraphs]) => (
          <Card key={title} style={styles.topic}>
            <Text variant="heading" role="heading">
              {t(title)}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} isSecondary>
                {t(paragraph)}
              </Text>
            ))}
          </Card>
        ))}
        <Section>
          <NavigationRow icon="license" title={t('about.licences')} onPress={() => navigation.navigate('Licences')} />
        </Section>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  logo: { width: 72, height: 72 },
  topic: { gap: SPACING.sm },
});
