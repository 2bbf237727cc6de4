const path = require('node:path');
const connect = require('connect');
const {createProxyMiddleware} = require('http-proxy-middleware');
const serveStatic = require('serve-static');

const SYNC_SERVER_URL = process.env.SYNC_SERVER_URL ?? 'http://127.0.0.1:3000';

function serveDirectory(relativePath) {
  return serveStatic(path.join(__dirname, '../..', relativePath));
}

/** Serves everything that the preview needs except its JavaScript bundle. */
function createPreviewServer() {
  return connect()
    .use(serveDirectory('dev/public'))
    .use('/fonts', serveDirectory('src/assets/fonts'))
    .use(
      '/fonts',
      serveDirectory('node_modules/@react-native-vector-icons/material-design-icons/fonts'),
    )
    .use('/vendor/idb-keyval', serveDirectory('node_modules/idb-keyval/dist'))
    .use('/vendor/sqljs', serveDirectory('node_modules/sql.js/dist'))
    .use('/api', createProxyMiddleware({target: SYNC_SERVER_URL}));
}

module.exports = {createPreviewServer, serveDirectory};
