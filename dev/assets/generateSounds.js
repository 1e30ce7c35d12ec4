import {
  ANDROID_RESOURCE_DIRECTORY,
  SOUND_DIRECTORY,
} from '../native/projectPaths';
import {synthesizeSounds} from './synthesizeSounds';
import {encodeWav} from './wav';
import {writeAsset} from './writeAsset';

// The Xcode project references SOUND_DIRECTORY. Android needs a copy in res/raw.
for (const [fileName, samples] of Object.entries(synthesizeSounds())) {
  const wav = encodeWav(samples);
  writeAsset(SOUND_DIRECTORY, fileName, wav);
  writeAsset(ANDROID_RESOURCE_DIRECTORY, `raw/${fileName}`, wav);
}
