export const orientation = {
  angles: 'Exact angles',
  angleSummary: 'Roll {{roll}}° · pitch {{pitch}}° · yaw {{yaw}}°',
  pending: 'Save and restart, then check the movement and calibrate level again.',
  check: 'Check and calibrate',
  checkDescription:
    'Tip the model right, then nose down, then turn it. Each drawing must move the same way.',
} as const;
