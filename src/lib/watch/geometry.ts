import { computeDestination, computeDistanceM, type LatLon } from '../geo/geodesy';
import type { Fix } from './fix';
import type { Circle, WatchState } from './types';

export interface ClassicInput {
  readonly bearingDeg: number;
  readonly chainM: number;
  readonly depthM: number;
}

/** Horizontal distance that a straight chain spans. */
export function computeScopeM(chainM: number, depthM: number): number {
  return Math.sqrt(Math.max(chainM ** 2 - depthM ** 2, 0));
}

export function computeClassicCircle(boatPosition: LatLon, input: ClassicInput, boatLengthM: number): Circle {
  const scopeM = computeScopeM(input.chainM, input.depthM);
  return { centre: computeDestination(boatPosition, scopeM, input.bearingDeg), radiusM: scopeM + boatLengthM };
}

/** The effective radius, R_eff. */
export function computeAlarmRadiusM(radiusM: number, boatLengthM: number, accuracyM: number): number {
  return radiusM + boatLengthM / 2 + accuracyM;
}

/** Distance from `fix` to the alarm radius of `circle`; negative outside it. */
export function computeAlarmMarginM(circle: Circle, boatLengthM: number, fix: Fix): number {
  return computeAlarmRadiusM(circle.radiusM, boatLengthM, fix.accuracyM) - computeDistanceM(circle.centre, fix);
}

export function getCentreDistanceM(state: WatchState): number {
  return computeDistanceM(state.circle.centre, state.fix);
}

export function getAlarmRadiusM(state: WatchState): number {
  return computeAlarmRadiusM(state.circle.radiusM, state.settings.boatLengthM, state.fix.accuracyM);
}

export function getAlarmMarginM(state: WatchState): number {
  return computeAlarmMarginM(state.circle, state.settings.boatLengthM, state.fix);
}

export function isBoatOutside(state: WatchState): boolean {
  return getAlarmMarginM(state) < 0;
}

/** Compares with the plain radius; `isBoatOutside` compares with the alarm radius. */
export function isOutsideCircle({ centre, radiusM }: Circle, position: LatLon): boolean {
  return computeDistanceM(centre, position) > radiusM;
}
