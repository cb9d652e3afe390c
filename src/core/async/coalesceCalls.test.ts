import { coalesceCalls } from './coalesceCalls';

test('merges the calls made during a run into one further run', async () => {
  const task = jest.fn(async () => {});
  const runTask = coalesceCalls(task);

  await Promise.all([runTask(), runTask(), runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('starts the next run only after the current one has finished', async () => {
  const events = [];
  const runTask = coalesceCalls(async () => {
    events.push('start');
    await Promise.resolve();
    events.push('finish');
  });

  await Promise.all([runTask(), runTask()]);

  expect(events).toEqual(['start', 'finish', 'start', 'finish']);
});

test('runs again after a run that rejected', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('first run failed')).mockResolvedValue();
  const runTask = coalesceCalls(task);

  const results = await Promise.allSettled([runTask(), runTask()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
