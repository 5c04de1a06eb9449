import { useEffect, useState } from 'react';
import type { ImportFailure } from '@/features/backup/import-failure';
import type { RunTaskOptions } from '@/features/backup/task';

type TaskStarter<Result> = (options: RunTaskOptions) => Promise<Result>;

export type TaskState<Result> =
  { kind: 'running'; progress: number } | Result | ImportFailure;

interface TaskUpdate<Result> {
  startTask: TaskStarter<Result> | null;
  state: TaskState<Result>;
}

/**
 * Calls `startTask`, and aborts its task when `startTask` changes or the caller
 * unmounts. Never returns the result of an earlier task.
 */
export function useImportTask<Result>(
  startTask: TaskStarter<Result> | null
): TaskState<Result> {
  const [update, setUpdate] = useState<TaskUpdate<Result> | null>(null);

  useEffect(() => {
    const controller = new AbortController();

    function publishState(state: TaskState<Result>): void {
      if (!controller.signal.aborted) {
        setUpdate({ startTask, state });
      }
    }

    startTask?.({
      signal: controller.signal,
      onProgress: progress => publishState({ kind: 'running', progress })
    }).then(publishState, () =>
      publishState({ kind: 'failure', reason: 'unreadable' })
    );

    return () => controller.abort();
  }, [startTask]);

  return update?.startTask === startTask
    ? update.state
    : { kind: 'running', progress: 0 };
}
