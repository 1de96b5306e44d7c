import { createCoalescingRunner } from './coalescingRunner';

test('requests made during a run share one later run', async () => {
  const runner = createCoalescingRunner();
  const laterTask = jest.fn();
  let laterRuns;

  await runner.request(() => {
    laterRuns = [runner.request(laterTask), runner.request(laterTask)];
  });
  await Promise.all(laterRuns);

  expect(laterTask).toHaveBeenCalledTimes(1);
});

test('runs a task after an earlier one rejected', async () => {
  const runner = createCoalescingRunner();
  await runner
    .request(() => Promise.reject(new Error('failure')))
    .catch(() => {});

  expect(await runner.request(() => 'result')).toBe('result');
});
