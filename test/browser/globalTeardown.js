export default () => global.previewServer.close();
