import {useSafeAreaFrame} from 'react-native-safe-area-context';

export const useIsLandscape = () => {
  const {width, height} = useSafeAreaFrame();
  return width > height;
};
