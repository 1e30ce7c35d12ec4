import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {CrashBoundary} from './src/components/CrashBoundary';
import {DevicesProvider} from './src/contexts/DevicesContext';
import {DraftProvider} from './src/contexts/DraftContext';
import {ServicesProvider} from './src/contexts/ServicesContext';
import {RootNavigator} from './src/navigation/RootNavigator';

export const App = ({devices}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="dark-content" />
      <DevicesProvider value={devices}>
        <ServicesProvider>
          <CrashBoundary>
            <DraftProvider>
              <RootNavigator />
            </DraftProvider>
          </CrashBoundary>
        </ServicesProvider>
      </DevicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
