const path = require('node:path');
const Metro = require('metro');

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';

async function startPreview() {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  await Metro.runServer(config, { host: HOST });
  const origin = `http://${HOST}:${config.server.port}`;
  console.log(
    `Building the preview at ${origin}. The first build takes about a minute.`,
  );
  const response = await fetch(origin + BUNDLE_PATH);
  await response.arrayBuffer();
  console.log(
    response.ok
      ? `Pegboard is ready at ${origin}`
      : `The build failed with status ${response.status}.`,
  );
}

startPreview();
