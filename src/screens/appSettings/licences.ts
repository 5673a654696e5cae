interface Licence {
  readonly name: string;
  /** Legal text, which is never translated. */
  readonly terms: string;
  readonly worksByHolder: Readonly<Record<string, readonly string[]>>;
}

/** Every runtime dependency of package.json, and the two fonts. */
export const LICENCES: readonly Licence[] = [
  {
    name: 'MIT License',
    terms:
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:\n\nThe above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.\n\nTHE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    worksByHolder: {
      '650 Industries, Inc. (Expo)': [
        'expo',
        'expo-build-properties',
        'expo-constants',
        'expo-crypto',
        'expo-dev-client',
        'expo-device',
        'expo-document-picker',
        'expo-file-system',
        'expo-font',
        'expo-keep-awake',
        'expo-sharing',
        'expo-splash-screen',
        'expo-sqlite',
        'expo-status-bar',
        'expo-system-ui',
        '@expo-google-fonts/ibm-plex-sans',
      ],
      'Meta Platforms, Inc. and affiliates': ['react', 'react-native'],
      'React Navigation Contributors': [
        '@react-navigation/bottom-tabs',
        '@react-navigation/native',
        '@react-navigation/native-stack',
      ],
      'Software Mansion': [
        'react-native-gesture-handler',
        'react-native-reanimated',
        'react-native-screens',
        'react-native-worklets',
      ],
      'Arnout Kazemier': ['eventemitter3'],
      'Brian Vaughn': ['react-error-boundary'],
      'Calin Tamas': ['react-native-toast-message'],
      Callstack: ['react-native-paper'],
      'Christian Speckner': ['async-mutex'],
      'Colin McDonnell': ['zod'],
      'Fedor Indutny': ['fft.js'],
      Horcrux: ['react-native-svg'],
      i18next: ['i18next', 'react-i18next'],
      'Joel Arvidsson': ['@expo/vector-icons'],
      'Michael Kuczera': ['react-native-haptic-feedback'],
      'Mo Gorhom': ['@gorhom/bottom-sheet'],
      'Paul Henschel': ['zustand'],
      'Paul Miller': ['@noble/hashes'],
      'React Native Community': ['@react-native-community/slider'],
      'The react-native-base64 authors': ['react-native-base64'],
      'Sasha Koss and Lesha Koss': ['date-fns'],
      'Th3rd Wave': ['react-native-safe-area-context'],
      'Viva Republica, Inc.': ['es-toolkit'],
    },
  },
  {
    name: 'ISC License',
    terms:
      'Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.\n\nTHE SOFTWARE IS PROVIDED "AS IS" AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
    worksByHolder: { 'Mike Bostock': ['d3-scale', 'd3-shape'] },
  },
  {
    name: 'Apache License 2.0',
    terms:
      'Licensed under the Apache License, Version 2.0. You may obtain a copy of the License at https://www.apache.org/licenses/LICENSE-2.0',
    worksByHolder: {
      'Polidea and intent sp. z o.o.': ['react-native-ble-plx'],
      Pictogrammers: ['Material Design Icons'],
    },
  },
  {
    name: 'SIL Open Font License 1.1',
    terms:
      'This Font Software is licensed under the SIL Open Font License, Version 1.1, which is available at https://openfontlicense.org',
    worksByHolder: { 'IBM Corp.': ['IBM Plex Sans'] },
  },
];
