import type { WarmupSetCount } from '@/domain/settings';

export interface WarmupStep {
  /** Of the working weight. */
  percent: number;
  reps: number;
}

export const WARMUP_SCHEMES: Record<WarmupSetCount, readonly WarmupStep[]> = {
  3: [
    { percent: 40, reps: 8 },
    { percent: 60, reps: 5 },
    { percent: 80, reps: 3 }
  ],
  4: [
    { percent: 40, reps: 8 },
    { percent: 55, reps: 5 },
    { percent: 70, reps: 3 },
    { percent: 85, reps: 2 }
  ],
  5: [
    { percent: 40, reps: 8 },
    { percent: 50, reps: 6 },
    { percent: 60, reps: 4 },
    { percent: 75, reps: 3 },
    { percent: 85, reps: 1 }
  ]
};
