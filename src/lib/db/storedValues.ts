import { z } from 'zod/v3';

import { anchorDropSchema } from '../anchorDrop';
import { lastSetupSchema } from '../lastSetup';
import { defineAppValue } from './appValues';

export const ANCHOR_DROP = defineAppValue('anchorDrop', anchorDropSchema);
export const LAST_SETUP = defineAppValue('lastSetup', lastSetupSchema);

/** Stored, because the process that raised the volume may be dead by the time the alarm is acknowledged. */
export const VOLUME_BEFORE_ALARM = defineAppValue(
  'volumeBeforeAlarm',
  z.object({ media: z.number(), alarm: z.number().nullable() }),
);
