import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const fromRoot = path => fileURLToPath(new URL(path, import.meta.url));

// Animated styles learn what they depend on from this Babel plugin.
const worklets = () => ({
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.js$/, exclude: /node_modules\/(?!@gorhom)/ },
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      }).then(result => ({ code: result.code, map: null })),
  },
});

// Otherwise the kit's index brings forms, sheets and lists into the first screen.
const kitByParts = () => ({
  name: 'kit-by-parts',
  transform: {
    filter: { id: /\/app\/components\// },
    handler: code => ({ code, map: null, moduleSideEffects: false }),
  },
});

// The React Native plugin would turn an import of a name that is not exported into `undefined`.
const strictImports = () => ({
  name: 'strict-imports',
  options: options => ({ ...options, shimMissingExports: false }),
});

export default defineConfig({
  root: fromRoot('web'),
  base: '/app/',
  plugins: [rnw(), worklets(), kitByParts(), strictImports()],
  build: {
    outDir: fromRoot('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    reportCompressedSize: false,
    // web/main.js brings Home into the first script on purpose.
    rolldownOptions: { checks: { ineffectiveDynamicImport: false } },
  },
});
