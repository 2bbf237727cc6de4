const {once} = require('node:events');
const fs = require('node:fs');
const Metro = require('metro');

const {createPreviewServer, serveDirectory} = require('./createPreviewServer');

const OUTPUT_DIRECTORY = 'build/preview';

/** Serves a production build of the preview on PORT, for browser tests and benchmarks. */
async function serveBuild() {
  const config = await Metro.loadConfig({config: require.resolve('../metro.config')});
  fs.mkdirSync(`${OUTPUT_DIRECTORY}/dev`, {recursive: true});
  await Metro.runBuild(
    {...config, reporter: {update: () => {}}},
    {
      entry: 'dev/index.tsx',
      platform: 'web',
      minify: false,
      bundleOut: `${OUTPUT_DIRECTORY}/dev/index.bundle`,
    },
  );
  const server = createPreviewServer()
    .use(serveDirectory(OUTPUT_DIRECTORY))
    .listen(process.env.PORT, '127.0.0.1');
  await once(server, 'listening');
  // `send` exists when a parent process forked this one.
  process.send?.(`http://127.0.0.1:${server.address().port}`);
}

serveBuild();
