import type { AnchorDrop } from '../anchorDrop';
import type { LastSetup } from '../lastSetup';
import { defineAppValue } from './appValues';

export const ANCHOR_DROP = defineAppValue<AnchorDrop>('anchorDrop');
export const LAST_SETUP = defineAppValue<LastSetup>('lastSetup');
