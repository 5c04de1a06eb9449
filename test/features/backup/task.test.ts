import {
  processInBatches,
  runTask,
  scaleProgress
} from '@/features/backup/task';

const items = Array(8000).fill(0);

test('runTask reports progress between batches, within the scaled range', async () => {
  const onProgress = jest.fn();

  await runTask(scaleProgress(processInBatches(items, jest.fn()), 0.5, 1), {
    onProgress
  });

  expect(onProgress.mock.calls.flat()).toEqual([0.625, 0.75, 0.875]);
});

test('runTask processes no batch after an abort', async () => {
  const controller = new AbortController();
  const processBatch = jest.fn(() => controller.abort());

  const result = runTask(processInBatches(items, processBatch), {
    signal: controller.signal
  });

  await expect(result).rejects.toThrow('aborted');
  expect(processBatch).toHaveBeenCalledTimes(1);
});
