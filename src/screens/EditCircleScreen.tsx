import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '../features/chart/Chart';
import { BackHeader } from '../features/layout/BackHeader';
import { ChartLayout } from '../features/layout/ChartLayout';
import { BoatOutsideSheet } from '../features/setup/BoatOutsideSheet';
import { RadiusControl } from '../features/setup/RadiusControl';
import { RadiusSummary } from '../features/setup/RadiusSummary';
import { useCircleDraft } from '../features/setup/useCircleDraft';
import { ZonesButton } from '../features/setup/ZonesButton';
import { MoreChainButtons } from '../features/watch/MoreChainButtons';
import { useCircleConfirmation } from '../features/watch/useCircleConfirmation';
import { useSendCommand } from '../features/watch/useSendCommand';
import { useTranslator } from '../i18n/TranslatorContext';
import { useWatch } from '../store/hooks';
import { SPACING } from '../theme/tokens';
import { Button, ButtonRow } from '../ui/Button';

export function EditCircleScreen(): ReactElement | null {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const { requestChange, sheetProps } = useCircleConfirmation();
  const isPaused = useWatch((watch) => watch.pause !== null);
  const draft = useCircleDraft();
  if (!draft) return null;
  const { circle, isChanged, changeCircle } = draft;

  function applyCircle(): void {
    sendCommand({ type: 'editCircle', circle });
    navigation.goBack();
  }

  return (
    <ChartLayout
      renderChart={(frame) => (
        <Chart {...frame} scene={draft.scene} onMoveCentre={(centre) => changeCircle({ centre })} />
      )}
      header={
        <BackHeader hint={t(isChanged && !isPaused ? 'edit.armedHint' : 'setup.dragHint')} onBack={navigation.goBack} />
      }
      toolButton={<ZonesButton onPress={() => navigation.navigate('EditZones')} />}
      dock={
        <>
          <RadiusControl radiusM={circle.radiusM} onChange={(radiusM) => changeCircle({ radiusM })} />
          <RadiusSummary advice={draft.advice} alarmRadiusM={draft.alarmRadiusM} />
          <View style={styles.moreChain}>
            <MoreChainButtons isDisabled={isChanged} onAdded={navigation.goBack} />
          </View>
        </>
      }
      actions={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={navigation.goBack} />
          <Button
            label={t('edit.apply')}
            variant="primary"
            isDisabled={!isChanged}
            onPress={() => requestChange(circle, applyCircle)}
          />
        </ButtonRow>
      }
    >
      {sheetProps && <BoatOutsideSheet {...sheetProps} />}
    </ChartLayout>
  );
}

const styles = StyleSheet.create({
  moreChain: { paddingTop: SPACING.sm },
});
