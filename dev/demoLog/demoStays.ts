import type { PlanePoint } from '../../src/lib/geo/geodesy';
import type { EntryGround, EntryText } from '../../src/lib/log/types';
import type { WeatherKind } from '../simulator/weather';
import type { SkyName } from './drawPicture';

export type Incident = 'drag' | 'gpsLoss' | 'offer' | 'pause' | 'moreChain' | 'ashore' | 'boatLength' | 'zoneAlarm';

/** One invented stay. The places are fictional, like the bay. */
export interface DemoStay extends Partial<EntryText>, Partial<EntryGround> {
  readonly daysAgo: number;
  /** Local time. */
  readonly startHour: number;
  readonly durationH: number;
  /** Metres from the demo bay's anchorage. */
  readonly offset: PlanePoint;
  readonly weatherKind: WeatherKind;
  readonly depthM: number;
  readonly isClassic?: boolean;
  readonly hasDrop?: boolean;
  /** In order of time. */
  readonly incidents?: readonly Incident[];
  /** The corners of a keep-out area, in metres from the anchor. */
  readonly rocks?: readonly PlanePoint[];
  readonly skies?: readonly SkyName[];
}

// prettier-ignore
export const DEMO_STAYS: readonly DemoStay[] = [
  {
    daysAgo: 2, startHour: 18.55, durationH: 13.67, offset: { x: -32, y: 42 }, weatherKind: 'shift', depthM: 6,
    isClassic: true, hasDrop: true, incidents: ['ashore', 'offer'], placeName: 'Demo Bay', seabed: 'sand', holding: 'good',
    rocks: [{ x: -66, y: 4 }, { x: -46, y: 10 }, { x: -38, y: 32 }, { x: -52, y: 46 }, { x: -68, y: 30 }],
    notes: 'Sand in 6 m, set first time. Some swell after the wind went round. Good landing at the north beach.',
    manoeuvre: 'Came in between the buoys, dropped on a pale patch and dug in at 1,500 rpm.',
  },
  {
    daysAgo: 4, startHour: 19.3, durationH: 11.1, offset: { x: -2_900, y: 1_400 }, weatherKind: 'squall', depthM: 8,
    incidents: ['drag'], placeName: 'Heron Sound', seabed: 'weed',
    notes: 'A squall pulled the anchor out of the weed. Anchored again on a patch of sand, and it held. Use the east side next time.',
  },
  {
    daysAgo: 7, startHour: 17.2, durationH: 38.5, offset: { x: 4_200, y: 2_600 }, weatherKind: 'tide', depthM: 5,
    isClassic: true, incidents: ['boatLength', 'pause'], placeName: 'Lantern Cove', seabed: 'mud', holding: 'good', skies: ['dusk', 'day', 'dawn'],
    notes: 'Stayed two nights. Mud, excellent holding. Water at the jetty, and a bakery ten minutes up the lane.',
  },
  { daysAgo: 11, startHour: 11.75, durationH: 4.33, offset: { x: -40, y: -190 }, weatherKind: 'steady', depthM: 4, incidents: ['gpsLoss'] },
  {
    daysAgo: 16, startHour: 20.1, durationH: 12.4, offset: { x: 8_300, y: -3_100 }, weatherKind: 'calm', depthM: 7,
    hasDrop: true, placeName: 'Sælø North', notes: 'Flat calm. Seals on the spit at dawn.', skies: ['dawn'],
  },
  {
    daysAgo: 23, startHour: 18.9, durationH: 14.2, offset: { x: 12_500, y: 900 }, weatherKind: 'shift', depthM: 9,
    isClassic: true, incidents: ['moreChain'], placeName: 'Old Quarry Pool, behind the second skerry',
    notes: 'Deep close in. Open to the south-west.',
  },
  { daysAgo: 31, startHour: 17.6, durationH: 15.3, offset: { x: 30, y: -55 }, weatherKind: 'squall', depthM: 5, incidents: ['drag'], placeName: 'Demo Bay', notes: 'Busy at the weekend, so anchored farther out, in weed.' },
  { daysAgo: 39, startHour: 19.8, durationH: 11.8, offset: { x: -7_400, y: -2_200 }, weatherKind: 'shift', depthM: 6, hasDrop: true, incidents: ['offer'], placeName: 'Tern Spit', skies: ['day'] },
  { daysAgo: 52, startHour: 18.2, durationH: 13.9, offset: { x: -11_800, y: 3_900 }, weatherKind: 'shift', depthM: 4, isClassic: true, incidents: ['zoneAlarm'], placeName: 'Miller’s Hole', notes: 'Keep to the withies on the way in.' },
  { daysAgo: 66, startHour: 12.4, durationH: 3.2, offset: { x: -3_050, y: 1_250 }, weatherKind: 'steady', depthM: 5, placeName: 'Heron Sound', notes: 'Lunch and a swim.' },
  { daysAgo: 81, startHour: 19.1, durationH: 12.6, offset: { x: 4_150, y: 2_680 }, weatherKind: 'squall', depthM: 6, isClassic: true, placeName: 'Lantern Cove', notes: 'First night out this season.' },
];
