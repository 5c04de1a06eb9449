import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import {
  createLogEntry,
  type LiftSet,
  type Log,
  type LogEntry
} from '@/domain/log-entry';
import { estimateRepMax } from '@/domain/one-rep-max';

interface SampleLift {
  exercise: string;
  finalMaxKg: number;
  repCounts: number[];
}

const WORKOUTS: SampleLift[][] = [
  [
    { exercise: 'Squat', finalMaxKg: 165, repCounts: [3, 5, 5, 8] },
    { exercise: 'Bench Press', finalMaxKg: 118, repCounts: [2, 5, 5, 8] },
    { exercise: 'Barbell Row', finalMaxKg: 105, repCounts: [8, 10] }
  ],
  [
    { exercise: 'Deadlift', finalMaxKg: 205, repCounts: [1, 3, 5] },
    { exercise: 'Overhead Press', finalMaxKg: 72, repCounts: [5, 6, 8] },
    { exercise: 'Barbell Curl', finalMaxKg: 50, repCounts: [10, 12] }
  ],
  [
    { exercise: 'Front Squat', finalMaxKg: 130, repCounts: [3, 5] },
    { exercise: 'Romanian Deadlift', finalMaxKg: 150, repCounts: [8, 10] },
    { exercise: 'Bench Press', finalMaxKg: 118, repCounts: [3, 5, 6] }
  ]
];

const MIN_SETS_PER_WORKOUT = 9;
const DAYS_BETWEEN_WORKOUTS = 7 / 3;
/** Ten years of three workouts a week. A larger log gets longer workouts. */
const MAX_WORKOUT_COUNT = 1560;
const WORKOUT_MINUTES = 70;

/** Returns a seeded linear congruential generator of numbers in [0, 1). */
function createRandomGenerator(seed: number): () => number {
  let state = seed;

  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;

    return state / 2 ** 32;
  };
}

/** `progress` runs from 0 at the first workout to 1 at the last. */
function generateLiftSets(
  lift: SampleLift,
  setCount: number,
  progress: number,
  getRandom: () => number
): LiftSet[] {
  const reps = lift.repCounts[Math.floor(getRandom() * lift.repCounts.length)]!;
  const strength = 0.58 + 0.39 * Math.sqrt(progress) + 0.03 * getRandom();
  const weightKg =
    Math.round(estimateRepMax(lift.finalMaxKg * strength, reps) / 2.5) * 2.5;

  return Array.from({ length: setCount }, (_, setIndex) => {
    const hasMissedRep = setIndex > 0 && reps > 1 && getRandom() < 0.25;

    return {
      exercise: lift.exercise,
      weightKg,
      reps: hasMissedRep ? reps - 1 : reps
    };
  });
}

/** Generates a training history of `entryCount` sets that ends yesterday. */
export function generateSampleLog(entryCount: number, seed = 1): Log {
  const getRandom = createRandomGenerator(seed);
  const setsPerLift = Math.ceil(
    Math.max(MIN_SETS_PER_WORKOUT, entryCount / MAX_WORKOUT_COUNT) / 3
  );
  const workoutCount = Math.ceil(entryCount / (setsPerLift * 3));
  const today = startOfDay(Date.now());
  const entries: LogEntry[] = [];

  for (
    let laterWorkoutCount = workoutCount - 1;
    laterWorkoutCount >= 0;
    laterWorkoutCount -= 1
  ) {
    const day = subDays(
      today,
      1 + Math.floor(laterWorkoutCount * DAYS_BETWEEN_WORKOUTS)
    );
    const startTime = addMinutes(day, 17 * 60 + getRandom() * 120);
    const sets = WORKOUTS[laterWorkoutCount % WORKOUTS.length]!.flatMap(lift =>
      generateLiftSets(
        lift,
        setsPerLift,
        1 - laterWorkoutCount / workoutCount,
        getRandom
      )
    );

    sets.forEach((set, setIndex) => {
      const id = `sample-${seed}-${entries.length}`.padEnd(21, '_');
      const time = addMinutes(
        startTime,
        (WORKOUT_MINUTES * setIndex) / sets.length
      );
      entries.push(
        createLogEntry({ ...set, id, createdAt: time.toISOString() })
      );
    });
  }

  return entries.slice(entries.length - entryCount);
}
