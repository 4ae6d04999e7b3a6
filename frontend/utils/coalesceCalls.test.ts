import { coalesceCalls } from './coalesceCalls';

it('serves all calls made during a run with one further run', async () => {
  const callsDuringRun = [];
  let runCount = 0;
  const runTask = coalesceCalls(async () => {
    runCount += 1;
    if (runCount === 1) callsDuringRun.push(runTask(), runTask());
    return runCount;
  });

  await runTask();

  expect(await Promise.all(callsDuringRun)).toEqual([2, 2]);
});

it('runs again after a rejected run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValue('success');
  const runTask = coalesceCalls(task);
  await expect(runTask()).rejects.toThrow('failure');

  expect(await runTask()).toBe('success');
});
