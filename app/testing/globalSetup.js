/** One real server for the whole run; each test makes its own accounts on it. */
module.exports = async () => {
  const {startTestServer} = await import('../../server/testing/server.js');
  global.testServer = await startTestServer();
  process.env.TEST_API_URL = global.testServer.url;
};
