/** Most severe first. */
export const ALARM_KINDS = [
  'drag',
  'zone',
  'creep',
  'blind',
  'battery',
  'suspended',
  'overdue',
  'approach',
  'rearmed',
] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

/**
 * `silence`: the alarm sounds again after 2 minutes if its condition holds.
 * `untilWorse`: the episode ends, and the next one needs a worse condition.
 * `dismiss`: the episode ends.
 */
export type AcknowledgementEffect = 'silence' | 'untilWorse' | 'dismiss';

export interface AlarmPolicy {
  /** The boat has moved. The watch is in the `alarm` state, the screen is red and a centre offer is withdrawn. */
  readonly isMovement: boolean;
  /** The skipper answers it by walking to the bow, so steps start no suspension. */
  readonly blocksSuspension: boolean;
  /** Applies while the sound is `repeating`. An acknowledged chime is only hidden. */
  readonly acknowledgementEffect: AcknowledgementEffect;
  /** False for a notice, which never opens the Alarm screen and is no `AlarmEvent`. */
  readonly needsAttention: boolean;
}

export const ALARM_POLICIES: Readonly<Record<AlarmKind, AlarmPolicy>> = {
  drag: { isMovement: true, blocksSuspension: true, acknowledgementEffect: 'silence', needsAttention: true },
  zone: { isMovement: true, blocksSuspension: true, acknowledgementEffect: 'silence', needsAttention: true },
  creep: { isMovement: true, blocksSuspension: true, acknowledgementEffect: 'untilWorse', needsAttention: true },
  blind: { isMovement: false, blocksSuspension: false, acknowledgementEffect: 'silence', needsAttention: true },
  battery: { isMovement: false, blocksSuspension: false, acknowledgementEffect: 'untilWorse', needsAttention: true },
  suspended: { isMovement: false, blocksSuspension: false, acknowledgementEffect: 'silence', needsAttention: true },
  overdue: { isMovement: false, blocksSuspension: false, acknowledgementEffect: 'silence', needsAttention: true },
  approach: { isMovement: false, blocksSuspension: true, acknowledgementEffect: 'dismiss', needsAttention: true },
  rearmed: { isMovement: false, blocksSuspension: false, acknowledgementEffect: 'dismiss', needsAttention: false },
};
