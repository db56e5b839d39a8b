const path = require('node:path');

/** Builds the optimised preview and serves it on a free loopback port. */
module.exports = async function startPreview() {
  const {build, preview} = await import('vite');
  const config = {
    root: path.join(__dirname, '../../../dev/browser'),
    logLevel: 'error',
  };
  // Vite takes this over its own mode, and Jest sets it to "test".
  const {NODE_ENV = ''} = process.env;
  process.env.NODE_ENV = 'production';
  await build(config);
  const server = await preview({...config, preview: {port: 0}});
  process.env.NODE_ENV = NODE_ENV;
  return {url: server.resolvedUrls.local[0], close: () => server.close()};
};
