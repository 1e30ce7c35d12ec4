import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '../constants/routes';
import {COLORS, RIDE_COLORS} from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {useObservable} from '../hooks/useObservable';
import {LaunchScreen} from '../screens/LaunchScreen';
import {LineEditorScreen} from '../screens/LineEditorScreen';
import {RunDashboardScreen} from '../screens/RunDashboardScreen';
import {SensorPairingScreen} from '../screens/SensorPairingScreen';
import {SheetEditorScreen} from '../screens/SheetEditorScreen';
import {HomeNavigator} from './HomeNavigator';

const Stack = createNativeStackNavigator();

const PREPARATION_OPTIONS = {
  headerShown: false,
  orientation: 'portrait_up',
  contentStyle: {backgroundColor: COLORS.page},
};

const DASHBOARD_OPTIONS = {
  animation: 'fade',
  autoHideHomeIndicator: true,
  gestureEnabled: false,
  // Unlike 'all', this obeys the rotation lock that a leaning bike needs.
  orientation: 'default',
  contentStyle: {backgroundColor: RIDE_COLORS.page},
};

export const RootNavigator = () => {
  const services = useServices();
  const isLaunched = useObservable(services.isLaunched);
  const isRiding = useObservable(services.rideController.activeRide, Boolean);

  if (!isLaunched) {
    return <LaunchScreen />;
  }

  // During a ride the dashboard is the only route: no gesture can leave it,
  // and no screen renders behind it.
  return (
    <NavigationContainer documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={PREPARATION_OPTIONS}>
        {isRiding ? (
          <Stack.Screen
            name={ROUTES.runDashboard}
            component={RunDashboardScreen}
            options={DASHBOARD_OPTIONS}
          />
        ) : (
          <>
            <Stack.Screen name={ROUTES.home} component={HomeNavigator} />
            <Stack.Screen
              name={ROUTES.sheetEditor}
              component={SheetEditorScreen}
            />
            <Stack.Screen
              name={ROUTES.lineEditor}
              component={LineEditorScreen}
            />
            <Stack.Screen
              name={ROUTES.sensorPairing}
              component={SensorPairingScreen}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
