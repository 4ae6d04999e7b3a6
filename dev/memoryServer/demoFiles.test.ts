import { createDemoEvent } from './demoEvent';
import { buildDemoFiles } from './demoFiles';
import { pairDevice } from './devices';

const SERVER_URL = 'http://127.0.0.1:8000';

it('lists a sample code for each of the six results', async () => {
  const { summary } = await buildDemoFiles(createDemoEvent(), SERVER_URL);

  expect(summary.samples.filter(({ codes }) => codes.length > 0)).toHaveLength(6);
});

it('lists only device codes that pair', async () => {
  const state = createDemoEvent();
  const { summary } = await buildDemoFiles(state, SERVER_URL);

  const events = summary.devices.map(({ code }) => pairDevice([state], { code, label: 'A' }).event);

  expect(events).toEqual(Array(6).fill(state.event));
});

it('shows four valid tickets and one of each other result as QR codes', async () => {
  const { ticketPage } = await buildDemoFiles(createDemoEvent(), SERVER_URL);

  expect(ticketPage.match(/src="data:image\/svg/g)).toHaveLength(9);
});

it('creates the same ticket codes on each start', () => {
  expect([...createDemoEvent().tickets.keys()]).toEqual([...createDemoEvent().tickets.keys()]);
});
