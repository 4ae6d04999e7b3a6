import { createHash } from 'node:crypto';

import { HOUR_MS } from '../../frontend/constants/timing';
import { createTestDevice } from '../support/testDevice';

const PIN = '2580';
const event = { pinSalt: 'salt', pinHash: createHash('sha256').update(`salt${PIN}`).digest('hex') };

async function startWithFailures(failureCount) {
  const device = createTestDevice('http://localhost');
  await device.startApp();
  const submitPin = (pin) => device.stores.admin.getState().submitPin(event, pin);
  for (let index = 0; index < failureCount; index += 1) await submitPin('0000');
  return { device, submitPin };
}

it('accepts the PIN after four failures', async () => {
  const { submitPin } = await startWithFailures(4);

  expect(await submitPin(PIN)).toBe(true);
});

it('refuses the PIN for 60 seconds after five failures', async () => {
  const { device, submitPin } = await startWithFailures(5);
  await device.clock.advanceTime(59_999);
  expect(await submitPin(PIN)).toBe(false);

  await device.clock.advanceTime(1);

  expect(await submitPin(PIN)).toBe(true);
});

it('keeps the lockout across a restart', async () => {
  const { device, submitPin } = await startWithFailures(5);

  await device.restartApp();

  expect(await submitPin(PIN)).toBe(false);
});

it('limits the lockout to 60 seconds when the clock is set back', async () => {
  const { device, submitPin } = await startWithFailures(5);
  device.clock.shiftTime(-HOUR_MS);
  await device.restartApp();

  await device.clock.advanceTime(60_000);

  expect(await submitPin(PIN)).toBe(true);
});

it('locks the keypad although the count cannot be stored', async () => {
  const { device, submitPin } = await startWithFailures(4);
  jest.spyOn(device.dependencies.keyValueStorage, 'setItem').mockRejectedValue(new Error('full'));

  await submitPin('0000');

  expect(await submitPin(PIN)).toBe(false);
});

it('stays locked when the app moves to the background during verification', async () => {
  const { device, submitPin } = await startWithFailures(0);

  const verification = submitPin(PIN);
  device.appLifecycle.setValue(false);

  expect(await verification).toBe(false);
});
