const { fork } = require('node:child_process');

module.exports = async () => {
  const server = fork(require.resolve('../../e2e/testing/phoneTestServer.js'), {
    execArgv: [],
  });
  const { serverUrl, controlUrl } = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () =>
      reject(new Error('The test server did not start')),
    );
  });
  process.env.TEST_SERVER_URL = serverUrl;
  process.env.TEST_CONTROL_URL = controlUrl;
  globalThis.testServer = server;
};
