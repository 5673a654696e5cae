/** One entry per `SafetyWarning`. */
export const safetyWarnings = {
  wrongBankWritten: {
    title: 'A value may have reached the wrong bank',
    advice: 'Do not fly until you have restarted the flight controller, which discards it.',
  },
  overrideUnreleased: {
    title: 'A bench hold may still be set',
    advice:
      'Do not fly until you have reconnected, or unplugged the battery and plugged it in again.',
  },
  bankUnconfirmed: {
    title: 'The bank may not match your switch',
    advice:
      'Do not fly until you have moved the bank switch away and back, or unplugged the battery and plugged it in again.',
  },
  unstoredWrites: {
    title: 'A save did not finish',
    advice:
      'The new values may be active, and may be stored on disarming. Check them and save again before you fly.',
  },
  armingBlocked: {
    title: 'The app has blocked arming',
    advice: 'Reconnect to clear it, or unplug the battery and plug it in again.',
  },
} as const;
