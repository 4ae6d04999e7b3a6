import { expect, test, TICKETS } from './support/fixtures';

test('uploads the pending scans when the network returns', async ({
  event,
  pairedPhone,
  server,
}) => {
  const codes = [TICKETS.first.code, TICKETS.second.code, TICKETS.third.code];
  const listStoredScans = () =>
    server.query('SELECT raw_code, result FROM scan WHERE event_id = $1 ORDER BY scanned_at', [
      event.id,
    ]);
  await pairedPhone.setControls({ hasNetwork: false });
  for (const code of codes) await pairedPhone.scan(code);
  await expect(pairedPhone.footer).toHaveAccessibleName(/3 pending/);
  expect(await listStoredScans()).toEqual([]);

  await pairedPhone.setControls({ hasNetwork: true });

  await expect(pairedPhone.footer).toHaveAccessibleName(/ 0 pending/);
  expect(await listStoredScans()).toEqual(
    codes.map((code) => ({ raw_code: code, result: 'VALID' })),
  );
});

test('refuses a ticket that another online phone admitted 5 s earlier', async ({
  event,
  openPhone,
  pairedPhone,
}) => {
  const secondPhone = await openPhone();
  await secondPhone.pair((await event.createDevice()).code, 'North 2');
  await pairedPhone.scan(TICKETS.first.code);
  // The delay is the requirement: the second phone gives no sign when a change has arrived.
  await secondPhone.page.waitForTimeout(5000);

  const result = await secondPhone.scan(TICKETS.first.code);

  expect(result).toContain('ALREADY USED');
  expect(result).toContain('North 1');
});

test('renews the heartbeat each minute', async ({ event, phone, server }) => {
  const device = await event.createDevice();
  async function getHeartbeatAgeSeconds() {
    const [row] = await server.query(
      'SELECT extract(epoch FROM now() - last_heartbeat_at)::float AS age FROM device WHERE id = $1',
      [device.id],
    );
    return row.age ?? Infinity;
  }
  // The server stamps heartbeats with its own clock, so the stored time moves back instead.
  async function advanceOneMinute() {
    await server.query(
      "UPDATE device SET last_heartbeat_at = last_heartbeat_at - interval '1 minute' WHERE id = $1",
      [device.id],
    );
    await phone.page.clock.fastForward('01:00');
  }
  await phone.page.clock.install();
  await phone.pair(device.code);
  await expect.poll(getHeartbeatAgeSeconds).toBeLessThan(60);

  for (let minute = 1; minute <= 2; minute++) {
    await advanceOneMinute();

    await expect.poll(getHeartbeatAgeSeconds).toBeLessThan(60);
  }
});
