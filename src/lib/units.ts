export const UNITS = ['metres', 'feet'] as const;
export type Units = (typeof UNITS)[number];

const METRES_PER_UNIT: Readonly<Record<Units, number>> = { metres: 1, feet: 0.3048 };

export function convertFromMetres(lengthM: number, units: Units): number {
  return lengthM / METRES_PER_UNIT[units];
}

export function convertToMetres(length: number, units: Units): number {
  return length * METRES_PER_UNIT[units];
}
