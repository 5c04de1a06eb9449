export const oneRepMax = {
  estimate: 'Estimated 1RM',
  average: 'One-rep max · average estimate',
  epley: 'Epley',
  brzycki: 'Brzycki',
  loadTable: 'Load table',
  loadTables: { repMax: 'Rep maxes', percent: 'Percentages' },
  planWarmup: 'Plan warm-up',
  lastTime: (sets: string) => `Last time: ${sets}`,
  lastTimeHint: 'Opens the progress of this exercise',
  save: 'Save to log',
  saved: 'Saved',
  savedRecord: 'Saved · new personal record'
};
