const { once } = require('node:events');

module.exports = async () => {
  const { testServer } = globalThis;
  if (!testServer.connected) return;
  testServer.disconnect();
  await once(testServer, 'exit');
};
