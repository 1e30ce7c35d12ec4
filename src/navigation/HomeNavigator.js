import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RouteSheetIcon, SlidersIcon} from '../assets/icons/strokeIcons';
import {ROUTES} from '../constants/routes';
import {COLORS, FONTS} from '../constants/theme';
import {t} from '../i18n';
import {RouteSheetsScreen} from '../screens/RouteSheetsScreen';
import {SettingsScreen} from '../screens/SettingsScreen';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

export const HomeNavigator = () => {
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarActiveTintColor: COLORS.onAccent,
        tabBarInactiveTintColor: COLORS.tabInactive,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}
    >
      <Tabs.Screen
        name={ROUTES.routeSheets}
        component={RouteSheetsScreen}
        options={{title: t('sheets.title'), tabBarIcon: RouteSheetIcon}}
      />
      <Tabs.Screen
        name={ROUTES.settings}
        component={SettingsScreen}
        options={{title: t('settings.title'), tabBarIcon: SlidersIcon}}
      />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  scene: {backgroundColor: COLORS.page},
  bar: {backgroundColor: COLORS.tabBar, borderTopWidth: 0, paddingTop: 3},
  label: {
    fontFamily: FONTS.bold,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
  },
});
