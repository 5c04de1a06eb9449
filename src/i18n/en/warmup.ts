export const warmup = {
  workingWeight: 'Working weight',
  setCount: 'Warm-up sets',
  set: (number: number) => `Set ${number}`,
  workingSet: 'Working set',
  sameLoad: 'Same load – add reps if needed',
  takeOff: 'Take off each side',
  putOn: 'Put on each side',
  noChange: 'No plates to change',
  fewerChanges: 'Fewer plate changes',
  fewerChangesDescription:
    'Shifts the warm-up loads a little so that you swap fewer plates.'
};
