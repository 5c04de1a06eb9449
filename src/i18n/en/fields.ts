export const fields = {
  weight: 'Weight',
  reps: 'Reps',
  exercise: 'Exercise',
  exercisePlaceholder: 'Optional',
  newExercise: 'New exercise',
  decrease: (label: string) => `Decrease ${label.toLowerCase()}`,
  increase: (label: string) => `Increase ${label.toLowerCase()}`,
  clear: (label: string) => `Clear ${label.toLowerCase()}`,
  weightErrors: {
    notANumber: 'Enter a positive number, like 62.5',
    tooManyDecimals: 'Use at most two decimals and no thousands separator',
    notPositive: 'Weight must be above 0'
  },
  weightAboveMaximum: (maximum: string) => `The maximum is ${maximum}`,
  repsErrors: {
    notAnInteger: 'Enter a whole number from 1 to 12',
    notPositive: 'Enter at least 1 rep',
    aboveMaximum: 'Estimates limited to 12 reps'
  }
};
