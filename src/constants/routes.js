export const ROUTES = {
  home: 'Home',
  routeSheets: 'RouteSheets',
  settings: 'Settings',
  sheetEditor: 'SheetEditor',
  lineEditor: 'LineEditor',
  sensorPairing: 'SensorPairing',
  runDashboard: 'RunDashboard',
};
