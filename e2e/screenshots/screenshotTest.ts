import { readFileSync } from 'node:fs';

import { COMPACT_PANEL_HEIGHT } from '../../dev/preview/panel/panelSize';
import { test, type Preview } from '../support/preview';

/** Lets the camera and the sheets finish moving. */
const SETTLE_DURATION_MS = 1_200;

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

export const DEFAULT_VARIANT = { name: 'phone', size: PHONE, language: 'en', theme: 'light' };

export const ALL_VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'small', size: SMALL_PHONE },
  { ...DEFAULT_VARIANT, name: 'tablet', size: TABLET },
  ...['dark', 'night', 'contrast'].map((theme) => ({ ...DEFAULT_VARIANT, name: theme, theme })),
  ...['de', 'fi'].map((language) => ({ ...DEFAULT_VARIANT, name: language, language, size: SMALL_PHONE })),
  ...['el', 'zh'].map((language) => ({ ...DEFAULT_VARIANT, name: language, language })),
];

export const selectVariants = (...names: string[]) => ALL_VARIANTS.filter(({ name }) => names.includes(name));

interface ScreenshotSession {
  readonly preview: Preview;
  /** The message of `key` in the variant's language. */
  t(key: string): string;
  /** Presses the button whose label starts with the message of `key`. */
  press(key: string): Promise<void>;
  captureScreenshot(name: string): Promise<void>;
}

function createMessageLookup(language: string) {
  const messages = JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
  return (key: string): string => key.split('.').reduce((tree, part) => tree[part], messages);
}

/** Defines one test that runs `runSteps` for each variant. The screenshots are written to `screenshots/<variant>/`. */
export function defineScreenshotTest(
  title: string,
  variants: typeof ALL_VARIANTS,
  runSteps: (session: ScreenshotSession) => Promise<void>,
) {
  for (const { name, size, language, theme } of variants) {
    test.describe(name, () => {
      test.use({
        viewport: { ...size, height: size.height + COMPACT_PANEL_HEIGHT },
        locale: language === 'en' ? 'en-GB' : language,
      });

      test(title, async ({ preview }) => {
        const t = createMessageLookup(language);
        const press = (key) => preview.press(new RegExp(`^${t(key).replace(/[.*+?()[\]]/g, '\\$&')}(,|$)`));

        if (theme !== 'light') {
          await press('settings.title');
          await press('settings.theme');
          await preview.selectRadio(t(`settings.${theme}`));
          await press('common.done');
          await press('common.back');
        }
        await runSteps({
          preview,
          t,
          press,
          async captureScreenshot(screenName) {
            await preview.page.waitForTimeout(SETTLE_DURATION_MS);
            await preview.app.screenshot({ path: `screenshots/${name}/${screenName}.png` });
          },
        });
      });
    });
  }
}
