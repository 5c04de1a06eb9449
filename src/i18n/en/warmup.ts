export const warmup = {};
