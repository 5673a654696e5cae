export const logErrors = {
  notALog: 'This file is not a black box log. Choose a .bbl file from the flight controller.',
  logTooLarge:
    'This file is larger than {{maxMegabytes}} MB. Export a single flight and try again.',
  logUnreadable: 'This log is damaged at its start, or was not recorded by Rotorflight 2.',
  logNotFound: 'This flight has been deleted from your phone.',
  logNotOnController:
    'This flight is no longer on the flight controller. What you downloaded earlier is kept.',
  suggestionNotUndoable:
    'The firmware has changed since this suggestion was applied. Set the old values on the Filters page.',
} as const;
