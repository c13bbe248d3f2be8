import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ReadinessSheet } from '../features/readiness/ReadinessSheet';
import { useReadinessSummary } from '../features/readiness/useReadiness';
import { AlarmRulesSection } from '../features/settings/AlarmRulesSection';
import type { BoatFieldName } from '../features/settings/boatFields';
import { BoatSection } from '../features/settings/BoatSection';
import { BoatSheet } from '../features/settings/BoatSheet';
import { getThemeChoice, LanguageSheet, SoundSheet, ThemeSheet } from '../features/settings/choiceSheets';
import { useUpdateSettings } from '../features/settings/useUpdateSettings';
import { LANGUAGES } from '../i18n/languages';
import { useTranslator } from '../i18n/TranslatorContext';
import { useSettings } from '../store/hooks';
import { Section } from '../ui/Card';
import { NavigationRow, SwitchRow } from '../ui/ListRow';
import { Screen, ScreenContent } from '../ui/Screen';

const SHEETS = {
  readiness: ReadinessSheet,
  sound: SoundSheet,
  theme: ThemeSheet,
  language: LanguageSheet,
};

export function SettingsScreen(): ReactElement {
  const { t, language } = useTranslator();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const readinessSummary = useReadinessSummary();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const [boatFieldName, setBoatFieldName] = useState<BoatFieldName | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScreenContent>
        <BoatSection onEditField={setBoatFieldName} />
        <Section title={t('settings.alarmSection')}>
          <NavigationRow
            icon="shield-check-outline"
            title={t('readiness.title')}
            // Only the watch's own screen knows enough to say "ready".
            detail={readinessSummary?.isReady ? undefined : readinessSummary?.text}
            onPress={() => setSheetName('readiness')}
          />
          <NavigationRow
            icon="clipboard-check-outline"
            title={t('nightCheck.title')}
            detail={t('nightCheck.rowHint')}
            onPress={() => navigation.navigate('NightCheck')}
          />
          <NavigationRow
            icon="bell-ring-outline"
            title={t('settings.sound')}
            value={t(`sounds.${settings.soundId}`)}
            onPress={() => setSheetName('sound')}
          />
          <SwitchRow
            icon="volume-high"
            title={t('settings.volumeOverride')}
            detail={t('settings.volumeOverrideHint')}
            isOn={settings.isVolumeOverridden}
            onChange={(isOn) => updateSettings({ isVolumeOverridden: isOn })}
          />
        </Section>
        <AlarmRulesSection />
        <Section title={t('settings.dataSection')}>
          <NavigationRow
            icon="download"
            title={t('savedCharts.title')}
            detail={t('settings.savedChartsHint')}
            onPress={() => navigation.navigate('SavedCharts')}
          />
          <NavigationRow
            icon="archive-arrow-up-outline"
            title={t('settings.backup')}
            detail={t('settings.backupHint')}
            onPress={() => navigation.navigate('Backup')}
          />
        </Section>
        <Section title={t('settings.appSection')}>
          <NavigationRow
            icon="theme-light-dark"
            title={t('settings.theme')}
            value={t(`settings.${getThemeChoice(settings)}`)}
            onPress={() => setSheetName('theme')}
          />
          <NavigationRow
            icon="translate"
            title={t('settings.language')}
            value={LANGUAGES[language].name}
            onPress={() => setSheetName('language')}
          />
          <NavigationRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScreenContent>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
      {boatFieldName && <BoatSheet fieldNames={[boatFieldName]} onClose={() => setBoatFieldName(null)} />}
    </Screen>
  );
}
