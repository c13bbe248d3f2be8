export const CIRCLE_CHANGE_KINDS = [
  'circleEdited',
  'centreReset',
  'offerAccepted',
  'chainAdded',
  'reanchored',
  'changeUndone',
] as const;

/** From such a change until the next `resumed` or `ended`, the track is not that of a boat at anchor. */
export const INTERRUPTION_KINDS = [
  'paused',
  'weighingStarted',
  'reanchoringStarted',
  'suspended',
  'wentAshore',
] as const;

export const WATCH_CHANGE_KINDS = [
  'started',
  ...CIRCLE_CHANGE_KINDS,
  'zonesEdited',
  'boatLengthChanged',
  ...INTERRUPTION_KINDS,
  'resumed',
  'stateRebuilt',
  'ended',
] as const;
