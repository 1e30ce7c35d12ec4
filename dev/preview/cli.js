import {startPreviewServer} from './server';

const DEFAULT_PORT = 8090;

const startPreview = async () => {
  console.log('Building the preview…');
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const {url} = await startPreviewServer({port, isProduction: false});
  console.log(`OnMinute is running at ${url}`);
};

startPreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to another.`
      : error,
  );
  process.exit(1);
});
