import { useEffect, type ReactElement } from 'react';

import { LANGUAGES, type Language, type LanguagePreference } from '../../i18n/languages';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Settings, ThemePreference } from '../../lib/settings';
import { ALARM_SOUND_IDS, type AlarmSoundId } from '../../lib/sounds';
import { useServices } from '../../store/ServicesContext';
import { useSettings, useSettingsModel } from '../../store/hooks';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { useRunAction } from '../../ui/useRunAction';
import { SunsetSwitch } from '../chart/layerMenu/SunsetSwitch';
import { useUpdateSettings } from './useUpdateSettings';

interface Props {
  readonly onClose: () => void;
}

export function SoundSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { devices, faults } = useServices();
  const updateSettings = useUpdateSettings();
  const runAction = useRunAction();

  useEffect(
    () => () => void faults.runAndReportFault('sound', () => devices.soundPlayer.stopOnce()),
    [devices, faults],
  );

  function selectSound(soundId: AlarmSoundId): void {
    updateSettings({ soundId });
    runAction(devices.soundPlayer.playOnce(soundId));
  }

  return (
    <ChoiceSheet
      title={t('settings.sound')}
      body={t('settings.soundHint')}
      choices={ALARM_SOUND_IDS.map((value) => ({ value, label: t(`sounds.${value}`) }))}
      value={useSettings().soundId}
      onChange={selectSound}
      onClose={onClose}
    />
  );
}

type ThemeChoice = ThemePreference | 'night';
const THEME_CHOICES: readonly ThemeChoice[] = ['system', 'light', 'dark', 'night', 'contrast'];

export function getThemeChoice({ theme, isNightMode }: Settings): ThemeChoice {
  return isNightMode ? 'night' : theme;
}

export function ThemeSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceSheet
      title={t('settings.theme')}
      choices={THEME_CHOICES.map((value) => ({ value, label: t(`settings.${value}`) }))}
      value={getThemeChoice(useSettings())}
      onChange={(theme) => updateSettings(theme === 'night' ? { isNightMode: true } : { theme, isNightMode: false })}
      onClose={onClose}
    >
      <SunsetSwitch />
    </ChoiceSheet>
  );
}

export function LanguageSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { settings } = useServices();
  const runAction = useRunAction();
  const languageChoices = Object.entries(LANGUAGES).map(([tag, { name }]) => ({ value: tag as Language, label: name }));
  return (
    <ChoiceSheet<LanguagePreference>
      title={t('settings.language')}
      choices={[{ value: 'system', label: t('settings.system') }, ...languageChoices]}
      value={useSettingsModel((model) => model.languagePreference)}
      onChange={(preference) => runAction(settings.setLanguage(preference), 'common.saveFailed')}
      onClose={onClose}
    />
  );
}
