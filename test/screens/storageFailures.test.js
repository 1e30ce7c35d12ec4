import {screen} from '@testing-library/react-native';
import {buildSheet} from '../support/builders';
import {buildSession} from '../support/buildSession';
import {pressControl, renderApp} from './renderApp';

const renderWithFailures = failures =>
  renderApp({
    stored: {sheets: [buildSheet()]},
    prepareDevices: ({storage}) => storage.setFailures(failures),
  });

test('a failed read shows a message until the sheets can be read', async () => {
  const app = await renderWithFailures({read: true});
  expect(screen.getByText(/can’t be read right now/)).toBeOnTheScreen();
  app.storage.setFailures({read: false});
  await app.advanceSeconds(1);
  expect(screen.getByText('Pine Hill')).toBeOnTheScreen();
});

test('a failed write shows a message until the sheet is stored', async () => {
  const app = await renderWithFailures({write: true});
  await pressControl('More for Pine Hill');
  await pressControl('Duplicate');
  expect(screen.getByText(/Can’t save/)).toBeOnTheScreen();
  app.storage.setFailures({write: false});
  await app.advanceSeconds(1);
  expect(screen.queryByText(/Can’t save/)).toBeNull();
  expect(app.readStored('sheets')).toHaveLength(2);
});

test('a damaged sheet is reported beside the intact ones', async () => {
  await renderApp({stored: {sheets: [{}, buildSheet()]}});
  expect(screen.getByText(/route sheet was damaged/)).toBeOnTheScreen();
  expect(screen.getByText('Pine Hill')).toBeOnTheScreen();
});

test('a ride whose sheet is gone ends with a message', async () => {
  await renderApp({stored: {session: buildSession(buildSheet())}});
  expect(screen.getByText(/Your last ride has ended/)).toBeOnTheScreen();
});
