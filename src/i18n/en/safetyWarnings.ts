/** One entry per `SafetyWarning`. */
export const safetyWarnings = {
  wrongBankWritten:
    'A value may have reached the wrong bank. Do not fly until you have restarted the flight controller, which discards it.',
  overrideUnreleased:
    'A bench hold may still be set. Do not fly until you have reconnected, or unplugged the battery and plugged it in again.',
  bankUnconfirmed:
    'The helicopter may not be on the bank that your switch shows. Do not fly until you have moved the bank switch away and back, or unplugged the battery and plugged it in again.',
  unstoredWrites:
    'A save did not finish. The new values may be active, and may be stored on disarming. Check them and save again before you fly.',
  armingBlocked:
    'The app has blocked arming. Reconnect to clear it, or unplug the battery and plug it in again.',
} as const;
