import {startPreviewServer} from '../../dev/preview/server';

export default async () => {
  global.previewServer = await startPreviewServer({isProduction: true});
  process.env.PREVIEW_URL = global.previewServer.url;
};
