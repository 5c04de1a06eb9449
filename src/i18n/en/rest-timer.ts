export const restTimer = {};
