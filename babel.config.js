const SERVER_URL = process.env.WASTEOPS_SERVER_URL ?? '';

// A phone has no environment, so the server's address is fixed at build time.
const inlineServerUrl = ({ types }) => ({
  visitor: {
    MemberExpression(path) {
      if (path.matchesPattern('process.env.WASTEOPS_SERVER_URL')) {
        path.replaceWith(types.stringLiteral(SERVER_URL));
      }
    },
  },
});

// Screens load on demand, and Jest runs `import()` only behind a Node flag.
const importByRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${source}))`,
      );
    },
  },
});

const PRESET = 'module:@react-native/babel-preset';
const WORKLETS = 'react-native-worklets/plugin';

const UNDER_JEST = {
  // A module loads when it is first used, as Metro has it on a phone.
  lazyImportExportTransform: () => true,
  // Node runs classes and async functions as they are, which spares compiling them.
  unstable_transformProfile: 'hermes-stable',
  customTransformOptions: {
    unstable_preserveAsync: true,
    unstable_preserveClassPrivate: true,
  },
};

module.exports = {
  presets: [PRESET],
  plugins: [
    inlineServerUrl,
    '@babel/plugin-transform-export-namespace-from',
    WORKLETS,
  ],
  env: {
    test: {
      presets: [[PRESET, UNDER_JEST]],
      plugins: [importByRequire, [WORKLETS, { disableSourceMaps: true }]],
    },
  },
};
