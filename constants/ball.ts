/** The logo, which also marks the serve: one stroked path in a 24 by 24 box. */
export const BALL_PATH =
  'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M12 12Q10.6 6.4 14.59 2.34M12 12Q17.55 13.59 19.07 19.07M12 12Q7.85 16.01 2.34 14.59';
