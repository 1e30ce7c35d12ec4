import {once} from 'node:events';
import path from 'node:path';
import connect from 'connect';
import {createConnectMiddleware} from 'metro';
import serveStatic from 'serve-static';
import {PREVIEW_ENTRY, PROJECT_ROOT, webMetroConfig} from './metroConfig';

const HOST = '127.0.0.1';

/** Serves the preview on loopback. Resolves once the bundle is built. */
export const startPreviewServer = async ({port = 0, isProduction}) => {
  const metro = await createConnectMiddleware(webMetroConfig);
  const bundleUrl = `/${PREVIEW_ENTRY}.bundle?platform=web&dev=${!isProduction}&minify=false`;

  const server = connect()
    .use(serveStatic(path.join(__dirname, 'public')))
    .use('/static', serveStatic(path.join(PROJECT_ROOT, 'src/assets')))
    .use('/app.js', (request, response) =>
      response.writeHead(302, {Location: bundleUrl}).end(),
    )
    .use(metro.middleware)
    .listen(port, HOST);
  await once(server, 'listening');
  const url = `http://${HOST}:${server.address().port}`;

  const close = async () => {
    server.close();
    server.closeAllConnections();
    await metro.end();
  };

  const response = await fetch(url + bundleUrl);
  const body = await response.text();
  if (!response.ok) {
    await close();
    throw new Error(`Bundling failed with status ${response.status}: ${body}`);
  }
  return {url, close};
};
