import { setTimeout } from 'node:timers/promises';

import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';

import { TAP_GUARD_DURATION_MS } from '../../src/theme/tokens';

const FIRST_BUNDLE_TIMEOUT_MS = 150_000;
const DOUBLE_TAP_INTERVAL_MS = 200;

/** The running preview: the app, and the panel that controls its simulation. */
export class Preview {
  readonly app;
  readonly panel;

  constructor(readonly page: Page) {
    this.app = page.getByTestId('app');
    this.panel = page.getByTestId('dev-panel');
  }

  async open() {
    await this.page.goto('/', { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await expect(this.app.getByTestId('chart')).toBeVisible({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
  }

  /** Selects a scenario with no condition, or one condition on a boat that holds. */
  async selectScenario(label: string) {
    const activeConditions = this.panel.getByRole('checkbox', { checked: true });
    while ((await activeConditions.count()) > 0) await this.pressPanelChip(activeConditions.first());
    const scenario = this.panel.getByRole('radio', { name: label, exact: true });
    if ((await scenario.count()) > 0) return this.pressPanelChip(scenario);
    await this.selectScenario('Holding');
    await this.toggleCondition(label);
  }

  /** Leaves the scenario and the other conditions as they are. */
  async toggleCondition(label: string) {
    await this.pressPanelChip(this.panel.getByRole('checkbox', { name: label, exact: true }));
  }

  private async pressPanelChip(chip: Locator) {
    await chip.click();
    await expect(this.panel).toHaveAttribute('aria-busy', 'false', { timeout: 90_000 });
  }

  async restartApp() {
    await this.panel.getByRole('button', { name: 'Restart app' }).click();
  }

  async setSpeed(speed: number) {
    await this.panel.getByRole('radio', { name: `${speed}×`, exact: true }).click();
  }

  async waitForSimulatedSeconds(durationS: number) {
    const readTimeMs = () =>
      this.page.evaluate(() => JSON.parse(localStorage.getItem('simulation'))?.timeMs ?? Date.now());
    const endTimeMs = (await readTimeMs()) + durationS * 1000;
    await expect.poll(readTimeMs, { timeout: 180_000, intervals: [200] }).toBeGreaterThanOrEqual(endTimeMs);
  }

  /** Runs the clock fast for at least `durationS`, then at normal speed. */
  async skipSimulatedSeconds(durationS: number) {
    await this.setSpeed(60);
    await this.waitForSimulatedSeconds(durationS);
    await this.setSpeed(1);
  }

  /** The last match is the topmost: a sheet follows the screen that it covers. */
  getButton(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true }).last();
  }

  /** Waits until the control is uncovered and its tap guard has expired, then taps it. */
  async tap(control: Locator, options: Parameters<Locator['click']>[0] = {}) {
    await control.click({ ...options, trial: true });
    await this.page.waitForTimeout(TAP_GUARD_DURATION_MS);
    await control.click(options);
  }

  async press(name: string | RegExp) {
    await this.tap(this.getButton(name));
  }

  /** Taps one point of a button twice, whatever lies there the second time. `x` and `y` are fractions of its size. */
  async doubleTap(name: string | RegExp, { x = 0.5, y = 0.5 } = {}) {
    const button = this.getButton(name);
    await button.click({ trial: true });
    await this.page.waitForTimeout(TAP_GUARD_DURATION_MS);
    const box = await button.boundingBox();
    const tapPoint = () => this.page.mouse.click(box.x + box.width * x, box.y + box.height * y);
    // The first tap is not awaited: it resolves only after the app has reacted, which would lengthen the interval.
    await Promise.all([tapPoint(), setTimeout(DOUBLE_TAP_INTERVAL_MS).then(tapPoint)]);
    await this.page.waitForTimeout(TAP_GUARD_DURATION_MS);
  }

  /** Starts a watch with the defaults, from the Map. */
  async startWatch() {
    await this.press('Set anchor watch');
    await this.press('Start');
    await this.waitForText(/^Watching/);
  }

  /** Drags the chart handle `id` by an offset in pixels. */
  async dragHandle(id: string, offsetX: number, offsetY: number) {
    const handle = this.app.getByTestId(`chart-${id}-handle`);
    await handle.hover();
    const { x, y, width, height } = await handle.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
    await this.page.mouse.up();
  }

  /** Returns a function that counts the audio elements that are playing. */
  async trackAudio() {
    await this.page.evaluate(() => {
      const elements = (window.audioElements = new Set());
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function playAndTrack() {
        elements.add(this);
        return play.call(this);
      };
    });
    return () =>
      this.page.evaluate(
        () => [...window.audioElements].filter((audio) => !audio.paused && audio.currentTime > 0).length,
      );
  }

  /** Taps the top of the backdrop. */
  async closeSheet() {
    await this.tap(this.getButton('Close'), { position: { x: 20, y: 10 } });
  }

  async scrollToEnd() {
    const { x, y, width, height } = await this.app.boundingBox();
    await this.page.mouse.move(x + width / 2, y + height - 20);
    await this.page.waitForTimeout(500);
    await this.page.mouse.wheel(0, 5_000);
  }

  async selectRadio(name: string) {
    await this.tap(this.app.getByRole('radio', { name, exact: true }));
  }

  async typeText(name: string, text: string) {
    await this.app.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async waitForText(text: string | RegExp, timeout = 120_000) {
    await expect(this.app.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout });
  }
}

/** Each test opens the preview with empty storage, and fails on an uncaught error. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const preview = new Preview(page);
    await preview.open();
    await runTest(preview);
    expect(pageErrors).toEqual([]);
  },
});
