export const oneRepMax = {
  estimate: 'Estimated 1RM',
  average: 'Estimated 1RM · average',
  epley: 'Epley',
  brzycki: 'Brzycki',
  repMaxTable: 'Rep maxes',
  lastTime: (sets: string) => `Last time: ${sets}`,
  lastTimeHint: 'Opens the progress of this exercise',
  save: 'Save to log',
  saved: 'Saved',
  savedRecord: 'Saved · new personal record'
};
