import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { usePalette } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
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

/** An icon in a dashed swing circle. */
export function IconBadge({ name }: { readonly name: IconName }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.water, borderColor: palette.primary }]}>
      <Icon name={name} size={44} color={palette.primary} />
    </View>
  );
}

export function Loading(): ReactElement {
  const palette = usePalette();
  const { t } = useTranslator();
  return (
    <ActivityIndicator size="large" color={palette.primary} aria-label={t('common.loading')} style={styles.message} />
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
  badge: {
    width: 104,
    height: 104,
    marginBottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});
