module.exports = () => global.testServer.stop();
