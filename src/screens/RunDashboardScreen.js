import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RideBanner} from '../components/dashboard/RideBanner';
import {RideTopBar} from '../components/dashboard/RideTopBar';
import {StatusArea} from '../components/dashboard/StatusArea';
import {SwipeArea} from '../components/dashboard/SwipeArea';
import {TileGrid} from '../components/dashboard/TileGrid';
import {
  WARNING_BORDER_WIDTH,
  WarningBorder,
} from '../components/dashboard/WarningBorder';
import {RIDE_COLORS, SIZES} from '../constants/theme';
import {RideProvider} from '../contexts/RideContext';
import {useServices} from '../contexts/ServicesContext';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {useObservable} from '../hooks/useObservable';

const MIN_PADDING = WARNING_BORDER_WIDTH + 3;

export const RunDashboardScreen = () => {
  const ride = useObservable(useServices().rideController.activeRide);
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const padding = {
    paddingTop: Math.max(insets.top, MIN_PADDING),
    paddingRight: Math.max(insets.right, MIN_PADDING),
    paddingBottom: Math.max(insets.bottom, MIN_PADDING),
    paddingLeft: Math.max(insets.left, MIN_PADDING),
  };

  return (
    ride && (
      <RideProvider key={ride.id} value={ride}>
        <StatusBar hidden />
        <SwipeArea
          style={[styles.screen, isLandscape && styles.landscape, padding]}
        >
          <View style={styles.half}>
            <RideTopBar />
            <RideBanner />
            <StatusArea />
          </View>
          <View style={[styles.half, !isLandscape && styles.portraitTiles]}>
            <TileGrid />
          </View>
        </SwipeArea>
        <WarningBorder />
      </RideProvider>
    )
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, gap: SIZES.tileGap, backgroundColor: RIDE_COLORS.page},
  landscape: {flexDirection: 'row'},
  half: {flex: 1, gap: SIZES.tileGap},
  portraitTiles: {minHeight: 290, maxHeight: 380},
});
