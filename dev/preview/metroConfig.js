import path from 'node:path';
import {mergeConfig} from '@react-native/metro-config';
import phoneConfig from '../../metro.config';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_ENTRY = 'dev/preview/index';

// The only mapping is the platform's own; no module is replaced by a stand-in.
const resolveForWeb = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

export const webMetroConfig = mergeConfig(phoneConfig, {
  watchFolders: [PROJECT_ROOT],
  reporter: {
    update: event => {
      if (event.error) {
        console.error(event.error.message);
      }
    },
  },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: resolveForWeb,
  },
  serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
