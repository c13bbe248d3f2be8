import { listRadiusStepsM } from '../../../src/lib/setup/radiusSteps';

describe.each(['metres', 'feet'])('the radius steps in %s', (units) => {
  const stepsM = listRadiusStepsM(units);

  test('start at 10 m', () => {
    expect(stepsM[0]).toBe(10);
  });

  test('end at 300 m', () => {
    expect(stepsM.at(-1)).toBe(300);
  });

  test('ascend without duplicates', () => {
    expect(stepsM).toEqual([...new Set(stepsM)].sort((first, second) => first - second));
  });

  test('lie mostly between 20 and 100 m', () => {
    const middleCount = stepsM.filter((radiusM) => radiusM >= 20 && radiusM <= 100).length;
    expect(middleCount / stepsM.length).toBeGreaterThan(0.55);
  });
});
