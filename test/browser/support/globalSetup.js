const startPreview = require('./previewServer');

module.exports = async () => {
  global.previewServer = await startPreview();
  process.env.PREVIEW_URL = global.previewServer.url;
};
