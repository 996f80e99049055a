const path = require('node:path');

/** What the web build puts in place of libraries' own files. A test checks that each still applies. */
const substitutes = [
  {
    importer: 'react-native-web/dist/exports/StyleSheet/index.js',
    requests: ['./preprocess'],
    file: './mirroredStyles.js',
  },
  // The app words its own numbers and dates, and these bring in bignumber.js and much of lodash.
  {
    importer: 'i18n-js/dist/import/helpers/index.js',
    requests: [
      './camelCaseKeys',
      './expandRoundMode',
      './formatNumber',
      './numberToDelimited',
      './numberToHuman',
      './numberToHumanSize',
      './roundNumber',
      './strftime',
      './timeAgoInWords',
    ],
    file: './unused.js',
  },
  { importer: 'i18n-js/dist/import/Pluralization.js', requests: ['make-plural'], file: './plurals.js' },
  { importer: 'app/src/locales/translator.ts', requests: ['make-plural'], file: './plurals.js' },
  // axios always chooses XMLHttpRequest in a page.
  { importer: 'axios/lib/adapters/adapters.js', requests: ['./fetch.js'], file: './unused.js' },
  // As CommonJS, the code boxes would bring in every component of react-native-web.
  ...['OtpInput', 'OtpInput.styles', 'useOtpInput', 'VerticalStick'].map((name) => ({
    importer: `react-native-otp-entry/dist/OtpInput/${name}.js`,
    requests: ['react-native'],
    file: './codeBoxesNative.js',
  })),
];

function substituteFor(importer, request) {
  // Babel has already pointed a whole-library import at the web's own index.
  const written = request === 'react-native-web/dist/index' ? 'react-native' : request;
  const match = substitutes.find(
    (entry) => entry.requests.includes(written) && importer.endsWith(path.normalize(entry.importer)),
  );
  return match && require.resolve(match.file);
}

module.exports = { substitutes, substituteFor };
