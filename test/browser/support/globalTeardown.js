module.exports = () => global.previewServer.close();
