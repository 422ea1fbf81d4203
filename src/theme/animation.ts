/** The `withTiming` configuration of every fade and slide. */
export const TRANSITION_TIMING = { duration: 150 };
