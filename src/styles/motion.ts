// Reanimated skips these animations when the system asks for reduced motion.

export const SPRING = {
  damping: 32,
  stiffness: 320,
  mass: 1,
  overshootClamping: true,
};
export const GROW_TIMING = { duration: 450 };
export const SLIDE_TIMING = { duration: 180 };
