export const mspErrors = {
  malformedReply:
    'The flight controller sent an answer that Swashlink could not read. Try again, and check the cable if it keeps happening.',
  valueNotEncodable: 'That value does not fit the setting, so it was not sent. Enter another.',
} as const;
