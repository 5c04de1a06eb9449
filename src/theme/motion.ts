// Reanimated skips these animations when the system asks for reduced motion.
export const PRESS_SPRING = { mass: 1, stiffness: 1400, damping: 70 } as const;
export const SETTLE_SPRING = { mass: 1, stiffness: 300, damping: 34 } as const;
export const FADE_DURATION_MS = 150;
export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.7;
