import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../../theme/ThemeContext';
import { RADII, SPACING } from '../../../theme/tokens';
import { Banner } from '../../../ui/Banner';
import { getFrameInsets } from './frame';

interface Props {
  readonly topInset: number;
  readonly isRefused: boolean;
  /** Shown here, because a message that made the dock taller would change the framed area. */
  readonly problem: string | undefined;
}

/** The outline of the area to save. It stays still while the chart moves below it. */
export function AreaFrame({ topInset, isRefused, problem }: Props): ReactElement {
  const { danger, primary } = usePalette();
  const color = isRefused ? danger : primary;
  return (
    <View style={[styles.frame, getFrameInsets(topInset), { borderColor: color, backgroundColor: `${color}14` }]}>
      {problem !== undefined && (
        <View role="alert">
          <Banner tone="danger" icon="alert" text={problem} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: 2.5,
    borderRadius: RADII.thumbnail,
    pointerEvents: 'none',
  },
});
