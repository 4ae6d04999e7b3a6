import { expect, test } from './support/fixtures';

const MIN_TIMER_DELAY_MS = 10_000;

/** Runs in the page. Lists the delay of each timer as it fires; an animation frame counts as 0. */
function recordFiredTimers() {
  const firedDelays: number[] = [];
  Object.assign(window, { firedDelays });
  for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame']) {
    const schedule = Reflect.get(window, name);
    Reflect.set(window, name, (callback, delayMs = 0) =>
      schedule((...callbackArguments) => {
        firedDelays.push(delayMs);
        callback(...callbackArguments);
      }, delayMs),
    );
  }
}

test('runs no animation and no short timer for ten minutes with the camera paused', async ({
  pairedPhone,
}) => {
  const { page } = pairedPhone;
  const takeFiredDelays = () => page.evaluate(() => Reflect.get(window, 'firedDelays').splice(0));
  await page.clock.install();
  await page.addInitScript(recordFiredTimers);
  await pairedPhone.restart();
  await expect(page.getByRole('button', { name: /torch/i })).toBeVisible();
  // The real server cannot ping on the page's clock. `npm run bench -- idle` covers sync's timers.
  await pairedPhone.setControls({ hasNetwork: false });
  await page.clock.runFor('01:00');
  // A trial click waits for the paused screen's layout, which React Native Web reports on a timer.
  await page.getByRole('button', { name: 'Tap to resume' }).click({ trial: true });
  await page.clock.runFor('00:01');
  expect(await takeFiredDelays()).toContain(60_000);

  await page.clock.runFor('10:00');

  const firedDelays = await takeFiredDelays();
  expect(firedDelays.filter((delayMs) => delayMs < MIN_TIMER_DELAY_MS)).toEqual([]);
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
