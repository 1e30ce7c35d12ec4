import {createRecords, loadRecords} from '../../src/storage/records';
import {createStorageStandIn} from '../standIns/storage';
import {createVirtualClock} from '../standIns/virtualClock';
import {advanceClockTo, flushPromises} from '../standIns/virtualPhone';
import {buildSheet, buildSpeed, buildStoredItems} from '../support/builders';

const oldSheet = buildSheet();
const newSheet = buildSheet();

const openRecords = async (
  items = buildStoredItems({sheets: [oldSheet]}),
  failures = {},
) => {
  const clock = createVirtualClock();
  const storage = createStorageStandIn(items);
  const records = createRecords({storage, clock});
  storage.setFailures(failures);
  loadRecords(records);
  await flushPromises();

  return {
    ...records,
    storage,
    readStoredSheets: () => JSON.parse(storage.items.get('sheets')).data,
    recoverStorage: () => {
      storage.setFailures({read: false, write: false});
      return advanceClockTo(clock, 1000);
    },
  };
};

describe('a failed write', () => {
  const failWrite = async () => {
    const context = await openRecords(undefined, {write: true});
    context.sheets.setValue([newSheet]);
    await flushPromises();
    return context;
  };

  test('keeps the value in memory and is reported', async () => {
    const {sheets} = await failWrite();
    expect(sheets.getValue()).toEqual([newSheet]);
    expect(sheets.hasFailure.getValue()).toBe(true);
  });

  test('is retried with the latest value', async () => {
    const {sheets, recoverStorage, readStoredSheets} = await failWrite();
    sheets.setValue([newSheet, oldSheet]);
    await recoverStorage();
    expect(readStoredSheets()).toEqual([newSheet, oldSheet]);
    expect(sheets.hasFailure.getValue()).toBe(false);
  });
});

test('a slow write does not overwrite a newer one', async () => {
  const {sheets, storage, readStoredSheets} = await openRecords();
  let finishSlowWrite;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await new Promise(resolve => {
      finishSlowWrite = resolve;
    });
    storage.items.set(key, text);
  });
  sheets.setValue([]);
  sheets.setValue([newSheet]);
  await flushPromises();
  finishSlowWrite();
  await flushPromises();
  expect(readStoredSheets()).toEqual([newSheet]);
});

describe('a failed read', () => {
  test('is retried', async () => {
    const {sheets, recoverStorage} = await openRecords(undefined, {read: true});
    await recoverStorage();
    expect(sheets.getValue()).toEqual([oldSheet]);
  });

  test('cannot be followed by a write', async () => {
    const {sheets, readStoredSheets} = await openRecords(undefined, {
      read: true,
    });
    expect(() => sheets.setValue([])).toThrow('before it was loaded');
    expect(readStoredSheets()).toEqual([oldSheet]);
  });
});

describe('a damaged value', () => {
  test.each([
    '{"version":1,"data":[{"id"',
    '',
    'null',
    '[]',
    '{"version":1,"data":7}',
    '{"version":99,"data":[]}',
  ])(
    'with the text %j shows as empty and is kept under a side key',
    async text => {
      const {sheets, storage} = await openRecords({sheets: text});
      expect(sheets.getValue()).toEqual([]);
      expect(storage.items.get('sheets.damaged.0')).toBe(text);
    },
  );

  test('is not overwritten until its copy is stored', async () => {
    const {sheets, storage, recoverStorage} = await openRecords(
      {sheets: '{'},
      {write: true},
    );
    sheets.setValue([newSheet]);
    const setItem = jest.spyOn(storage, 'setItem');
    await recoverStorage();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'sheets.damaged.1000',
      'sheets',
    ]);
  });

  test.each([
    ['is null', null],
    ['has no lines', {...newSheet, lines: undefined}],
    ['has an invalid key time', {...newSheet, keyTime: '25:00'}],
    ['has a speed of 0', buildSheet([buildSpeed(0, 0)])],
    ['has no speed at 0.00', buildSheet([buildSpeed(1, 24)])],
  ])('keeps the other sheets if one %s', async (_, damagedSheet) => {
    const {sheets} = await openRecords(
      buildStoredItems({sheets: [damagedSheet, oldSheet]}),
    );
    expect(sheets.getValue()).toEqual([oldSheet]);
    expect(sheets.wasDamaged.getValue()).toBe(true);
  });

  test('in one setting keeps the others', async () => {
    const {settings} = await openRecords(
      buildStoredItems({settings: {wheelCircMm: 'x', calibrationPct: 2}}),
    );
    expect(settings.getValue()).toMatchObject({
      wheelCircMm: 2100,
      calibrationPct: 2,
    });
  });
});
