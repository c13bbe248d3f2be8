import type { LoopNotifier } from './loopingAlarms';

/** react-native-notify-kit is neither linked nor bundled on iOS. Android resolves `loopNotifier.android.ts`. */
export function createLoopNotifier(): LoopNotifier | null {
  return null;
}
