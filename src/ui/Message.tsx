import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly body?: string;
  /** What to do next. */
  readonly children?: ReactNode;
}

/** An empty or failed state, centred in its parent. */
export function Message({ icon, title, body, children }: Props): ReactElement {
  return (
    <View style={styles.message}>
      <IconBadge name={icon} />
      <Text variant="title" role="heading" isCentred>
        {title}
      </Text>
      {body !== undefined && (
        <Text isSecondary isCentred>
          {body}
        </Text>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});
