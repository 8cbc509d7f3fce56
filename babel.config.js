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

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    inlineServerUrl,
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
