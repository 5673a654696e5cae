export const front = {
  settings: 'Settings',
  demos: 'DEMOS',
  connect: 'Connect',
  models: {
    title: 'Your models',
    empty: 'No models yet — connect hardware or try a demo.',
    nearby: 'Firmware {{version}} · nearby',
    lastSeen: 'Firmware {{version}} · last seen {{day}}',
    warningTitle: 'Check {{name}} before you fly',
    options: 'Options for {{name}}',
    review: 'Review',
    reviewHint: 'Look through the last settings, read-only',
    renameTitle: 'Rename model',
    nameLabel: 'Model name',
    nameHint: 'Shown on this phone only.',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'Its backups, logs and history are removed from this phone. The helicopter itself is not changed.',
    keep: 'Keep it',
    deleted: '{{name}} deleted',
  },
  nearby: {
    title: 'Nearby',
    scanning: 'Scanning…',
    choose: 'Connect to a board',
    connectTo: 'Connect to {{name}}',
    newDevice: 'New device',
    signal: '{{level}} dBm',
    signalLevels: { strong: 'strong signal', fair: 'fair signal', weak: 'weak signal' },
    none: 'Nothing nearby yet',
    noneHint: 'Power the receiver or dongle, and keep the model disarmed.',
  },
  bluetooth: {
    openSettings: 'Open settings',
    thisPhone: 'phone',
    off: {
      title: 'Bluetooth is off',
      message: 'Switch it on in the settings of your {{phone}} to find your helicopter.',
    },
    denied: {
      title: 'Bluetooth permission needed',
      message: 'Allow Swashlink to find nearby devices on your {{phone}}.',
    },
    blocked: {
      title: 'Bluetooth is blocked for Swashlink',
      message: 'Allow Bluetooth for this app in the settings of your {{phone}}.',
    },
    unsupported: {
      title: 'No Bluetooth on this device',
      message: 'Your {{phone}} cannot reach a receiver. The demos still work.',
    },
  },
} as const;
