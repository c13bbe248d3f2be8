import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import type { BackupFlow, BackupTask } from './useBackupFlow';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly body: string;
  /** The button that starts the card's tasks. */
  readonly children: ReactElement;
  readonly tasks: readonly BackupTask[];
  readonly flow: BackupFlow;
}

/** While one of `tasks` runs, its progress replaces the button. */
export function BackupCard({ icon, title, body, children, tasks, flow: { phase, cancelTask } }: Props): ReactElement {
  const { t, formatPercent } = useTranslator();
  return (
    <Card style={styles.card}>
      <ListRow icon={icon} title={title} detail={body} />
      {phase.name === 'running' && tasks.includes(phase.task) ? (
        <>
          <Text variant="strong">{t(`backup.${phase.task}`, { percent: formatPercent(phase.progressPct) })}</Text>
          <ProgressBar label={title} valuePct={phase.progressPct} />
          <Button label={t('common.cancel')} onPress={cancelTask} />
        </>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md, paddingTop: SPACING.xs } });
