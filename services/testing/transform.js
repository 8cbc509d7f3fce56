const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { join } = require('node:path');
const babelJest = require('babel-jest').createTransformer();

// Jest caches compiled files for each project, but Babel's output is the same for
// Android and iOS, and compiling is half of a first run.
const getCacheKey = (source, path, options) =>
  babelJest.getCacheKey(source, path, { ...options, configString: '' });

const compile = (source, path, options) => {
  const key = getCacheKey(source, path, options);
  const file = join(options.config.cacheDirectory, `both-platforms-${key}`);
  if (fs.existsSync(file)) return { code: fs.readFileSync(file, 'utf8') };
  // The code ends with its source map.
  const { code } = babelJest.process(source, path, options);
  const partial = `${file}-${randomUUID()}`;
  fs.writeFileSync(partial, code);
  fs.renameSync(partial, file);
  return { code };
};

module.exports = { canInstrument: true, getCacheKey, process: compile };
