import { Linter } from 'eslint';
import globals from 'globals';

const words = text => text.trim().split(/\s+/);

// What Hermes and React Native's start-up code define beyond ES2020.
const ON_PHONES = [
  ...Object.keys(globals.es2020),
  ...words(`
    __DEV__ AbortController AbortSignal AggregateError alert atob Blob btoa
    cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
    clearTimeout console ErrorUtils fetch File FileReader FormData global Headers
    Intl module navigator performance process queueMicrotask Request
    requestAnimationFrame requestIdleCallback require Response setImmediate
    setInterval setTimeout TextEncoder URL URLSearchParams WeakRef WebSocket
    window XMLHttpRequest
  `),
];

// Libraries name these too. Read the code that uses a name before adding it.
const SAFE_IN_LIBRARIES = [
  'jest', // only under Jest
  'location', // Reanimated's sensors, in browsers only
  'nativeFabricUIManager', // React Native's renderer defines it
  'REACT_NAVIGATION_DEVTOOLS', // React Navigation defines it
];

// Node and browsers have these, so no test would miss them. Phones are not known to.
const NEWER_METHODS = words(`
  AbortSignal.any AbortSignal.timeout Array.fromAsync Intl.DisplayNames
  Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.RelativeTimeFormat
  Intl.Segmenter Intl.supportedValuesOf Map.groupBy Object.groupBy Promise.try
  Promise.withResolvers URL.canParse URL.parse .isSubsetOf .symmetricDifference
  .throwIfAborted .toSorted .toSpliced
`).map(name => {
  const [object, property] = name.split('.');
  return object ? { object, property } : { property };
});

const LINT_CONFIG = {
  languageOptions: {
    parserOptions: { ecmaFeatures: { jsx: true } },
    globals: Object.fromEntries(ON_PHONES.map(name => [name, 'readonly'])),
  },
  linterOptions: { noInlineConfig: true },
  rules: {
    'no-undef': 'error',
    'no-restricted-properties': ['error', ...NEWER_METHODS],
  },
};

// hermesc reports a name once only, so a library's safe use could hide ours.
const inOwnCode = ({ sources, sourcesContent }) =>
  sources.flatMap((file, index) =>
    file.endsWith('.js') && !file.includes('node_modules')
      ? new Linter()
          .verify(sourcesContent[index], LINT_CONFIG)
          .filter(({ severity }) => severity === 2)
          .map(({ line, message }) => `${file}:${line} ${message}`)
      : [],
  );

const inWarnings = warnings =>
  [...warnings.matchAll(/^.*the variable "(.+?)" was not declared.*$/gm)]
    .filter(([, name]) => ![...ON_PHONES, ...SAFE_IN_LIBRARIES].includes(name))
    .map(([warning]) => warning);

/** One line for each use, in a bundle, of a global that a phone does not have. */
export const findMissingGlobals = (sourceMap, hermescWarnings) => [
  ...inOwnCode(sourceMap),
  ...inWarnings(hermescWarnings),
];
