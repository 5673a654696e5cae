export const ports = {
  description: 'What is plugged into each socket. Changes take effect after a restart.',
  function: '{{port}} function',
  sharedWith: '{{port}} shared with',
  noFunction: 'None',
  link: { certain: 'The app’s link', possible: 'May be the app’s link' },
  refusals: {
    linkPort: 'The app talks through this port, so changing it would cut the link.',
    secondReceiver: 'A second receiver port could take over from the one that the app uses.',
    linkSetting: 'This change would cut the app’s own link. Make it through a dongle on USB.',
    usbWithoutMsp: 'USB must keep the configurator link.',
    tooManyMspPorts: 'At most three ports can have the configurator link.',
    invalidSharing: 'The flight controller cannot share one port in this way.',
  },
} as const;
