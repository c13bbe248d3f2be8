import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Chart } from '../../../src/features/chart/Chart';
import { ChartViewContext } from '../../../src/features/chart/ChartViewContext';
import { createTranslator } from '../../../src/i18n/translator';
import { TranslatorContext } from '../../../src/i18n/TranslatorContext';
import { projectToLatLon } from '../../../src/lib/geo/geodesy';
import { ThemeContext } from '../../../src/theme/ThemeContext';
import { TAP_GUARD_DURATION_MS } from '../../../src/theme/tokens';
import { CENTRE } from '../../support/watchConstants';

beforeEach(() => jest.useFakeTimers());

export const VIEWPORT = { width: 390, height: 520, topInset: 100 };

/** Returns the position `x` metres east and `y` metres north of `CENTRE`. */
export const getPosition = (x, y) => projectToLatLon(CENTRE, { x, y });
export const createBoat = (x, y) => ({ position: getPosition(x, y), accuracyM: 5, lengthM: 10, isStale: false });

export const WATCH_SCENE = {
  boat: createBoat(30, 0),
  circle: { centre: CENTRE, radiusM: 50 },
  isCentreAnchor: true,
  alarmRadiusM: 60,
};

/** Renders and lays out a chart. Returns a function that renders it again with changed props. */
export function renderChart(initialProps = {}) {
  const createTree = ({ view = null, themeName = 'light', units = 'metres', ...props }) => (
    <GestureHandlerRootView>
      <ThemeContext value={themeName}>
        <ChartViewContext value={view}>
          <TranslatorContext value={createTranslator({ language: 'en', formatTag: 'en' }, units)}>
            <Chart scene={WATCH_SCENE} {...props} />
          </TranslatorContext>
        </ChartViewContext>
      </ThemeContext>
    </GestureHandlerRootView>
  );
  render(createTree(initialProps));
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  act(() => jest.advanceTimersByTime(TAP_GUARD_DURATION_MS));
  return (props) => screen.rerender(createTree({ ...initialProps, ...props }));
}

export function pressRefitButton() {
  act(() => jest.advanceTimersByTime(TAP_GUARD_DURATION_MS));
  fireEvent.press(screen.getByRole('button', { name: 'Centre the chart' }));
}
