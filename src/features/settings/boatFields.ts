import type { MessageKey } from '../../i18n/translator';
import type { IconName } from '../../ui/Icon';

export const BOAT_FIELD_NAMES = ['boatLengthM', 'bowOffsetM', 'bowHeightM', 'draughtM', 'chainOnBoardM'] as const;
export type BoatFieldName = (typeof BOAT_FIELD_NAMES)[number];

interface BoatField {
  readonly labelKey: MessageKey;
  readonly hintKey: MessageKey;
  readonly icon: IconName;
}

export const BOAT_FIELDS: Readonly<Record<BoatFieldName, BoatField>> = {
  boatLengthM: { labelKey: 'settings.boatLength', hintKey: 'settings.boatLengthHint', icon: 'sail-boat' },
  bowOffsetM: { labelKey: 'boat.bowOffset', hintKey: 'boat.bowOffsetHint', icon: 'cellphone-marker' },
  bowHeightM: { labelKey: 'boat.bowHeight', hintKey: 'boat.bowHeightHint', icon: 'arrow-expand-up' },
  draughtM: { labelKey: 'boat.draught', hintKey: 'boat.draughtHint', icon: 'arrow-expand-down' },
  chainOnBoardM: { labelKey: 'boat.chainOnBoard', hintKey: 'boat.chainOnBoardHint', icon: 'link-variant' },
};
