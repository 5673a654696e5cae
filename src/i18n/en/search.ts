export const search = {
  fieldLabel: 'Search settings',
  placeholder: 'Effect or firmware name',
  clear: 'Clear search',
  location: '{{page}} › {{group}}',
  matchCount_one: '{{count}} match',
  matchCount_other: '{{count}} matches',
  bestMatches: 'Best {{shownCount}} of {{matchCount}} matches',
  examples: {
    byEffect: {
      title: 'By what it does',
      queries: ['Tail firmness', 'Head speed', 'Roll speed', 'Rescue climb', 'Vibration'],
    },
    byTerm: {
      title: 'By the firmware’s name',
      queries: ['I-term relax', 'Feedforward', 'Expo', 'Lowpass', 'gov_mode'],
    },
  },
  scope: {
    review: 'Not connected. Results open the saved values of {{name}}, read-only.',
    helpOnly: 'No helicopter to show values from. Results explain what each setting does.',
  },
  noMatches: {
    title: 'Nothing matches “{{query}}”',
    message: 'Try fewer words, or the part you want to change, such as “tail” or “governor”.',
    messageWithModel:
      'Try fewer words, or the part you want to change, such as “tail” or “governor”. Settings that this helicopter’s firmware lacks are left out.',
  },
  help: {
    page: 'Where to find it',
    cliName: 'Command-line name',
    connectHint: 'Connect a helicopter or start a demo to see and change it.',
  },
} as const;
