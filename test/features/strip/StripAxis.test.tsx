import { render, screen } from '@testing-library/react-native';

import { StripAxis } from '../../../src/features/strip/StripAxis';
import { createTranslator } from '../../../src/i18n/translator';
import { TranslatorContext } from '../../../src/i18n/TranslatorContext';
import { HOUR_MS } from '../../../src/lib/time';
import { silenceConsole } from '../../support/silenceConsole';

const translator = createTranslator({ language: 'en', formatTag: 'en' }, 'metres');
const formatTick = (timeMs) => new Date(timeMs).toISOString().slice(11, 16);

test('renders a time of day that occurs twice without a duplicate key', () => {
  const logError = silenceConsole('error');
  render(
    <TranslatorContext value={translator}>
      <StripAxis startTimeMs={0} endTimeMs={47 * HOUR_MS} width={1200} formatTick={formatTick} endLabel="now" />
    </TranslatorContext>,
  );
  const labels = screen.getAllByText(/^\d\d:\d\d$/).map((element) => element.props.children);
  expect(new Set(labels.slice(1)).size).toBeLessThan(labels.length - 1);
  expect(logError).not.toHaveBeenCalled();
});
