import {createLocationStandIn} from '../../standIns/location';
import {flushPromises} from '../../standIns/virtualPhone';
import {createHarness, startHarness} from './harness';

const REFUSALS = [
  ['denied', 'locationDenied'],
  ['approximate', 'locationApproximate'],
  ['off', 'locationOff'],
];

const returnToForeground = gps => gps.source.start({canPrompt: false});

const runRetryAt = async (gps, second) => {
  gps.advanceTo(second);
  await flushPromises();
};

const startWithAccess = access => {
  const location = createLocationStandIn();
  location.setAccess(access);
  return startHarness({location});
};

/** Starts a source whose permission dialog stays open until `grantAccess`. */
const startWithOpenDialog = async () => {
  const gps = createHarness();
  let closeDialog;
  gps.location.setAccess('denied');
  jest.spyOn(gps.location, 'requestAccess').mockReturnValueOnce(
    new Promise(resolve => {
      closeDialog = resolve;
    }),
  );
  gps.source.start({canPrompt: true});
  await flushPromises();
  const grantAccess = async () => {
    gps.location.setAccess('granted');
    closeDialog('granted');
    await flushPromises();
  };
  return {...gps, grantAccess};
};

describe('refused access', () => {
  test.each(REFUSALS)('%s is reported as %s', async (access, problem) => {
    const gps = await startWithAccess(access);
    expect(gps.getProblem()).toBe(problem);
    expect(gps.onChange).toHaveBeenCalledTimes(1);
  });

  test.each(REFUSALS)('%s clears on return to the foreground', async access => {
    const gps = await startWithAccess(access);
    gps.location.setAccess('granted');
    await returnToForeground(gps);
    expect(gps.getProblem()).toBeNull();
    expect(gps.location.getWatcherCount()).toBe(1);
  });

  test('a return to the foreground does not prompt again', async () => {
    const gps = await startWithAccess('denied');
    await returnToForeground(gps);
    expect(gps.location.getPromptCount()).toBe(1);
  });

  test('a watch that loses its permission is cleared', async () => {
    const gps = await startHarness();
    gps.location.setAccess('denied');
    expect(gps.getProblem()).toBe('locationDenied');
    expect(gps.location.getWatcherCount()).toBe(0);
  });

  test('a watch that fails synchronously is cleared', async () => {
    const stopWatch = jest.fn();
    const watchFixes = ({onError}) => {
      onError('denied');
      return stopWatch;
    };
    await startHarness({location: {...createLocationStandIn(), watchFixes}});
    expect(stopWatch).toHaveBeenCalledTimes(1);
  });
});

describe('repeated starts', () => {
  test('a healthy watch is not restarted', async () => {
    const gps = await startHarness();
    const watchFixes = jest.spyOn(gps.location, 'watchFixes');
    await returnToForeground(gps);
    expect(watchFixes).not.toHaveBeenCalled();
    expect(gps.location.getWatcherCount()).toBe(1);
  });

  test('a start during the permission dialog reports no refusal', async () => {
    const gps = await startWithOpenDialog();
    returnToForeground(gps);
    await flushPromises();
    expect(gps.getProblem()).toBeNull();
  });

  test('a start during the permission dialog adds no watch', async () => {
    const gps = await startWithOpenDialog();
    returnToForeground(gps);
    await gps.grantAccess();
    expect(gps.location.getWatcherCount()).toBe(1);
  });
});

describe('the location switch', () => {
  test('counting resumes without a foreground event', async () => {
    const gps = await startHarness();
    gps.emitFixes({from: 0, to: 10});
    gps.location.setAccess('off');
    await runRetryAt(gps, 13);
    gps.location.setAccess('granted');
    await runRetryAt(gps, 16);
    gps.emitFix(17);
    expect(gps.getProblem()).toBeNull();
    expect(gps.getMeters()).toBeCloseTo(170, 1);
  });

  test('the problem clears before a fix once a watch stays healthy', async () => {
    const gps = await startWithAccess('off');
    gps.location.setAccess('granted');
    await runRetryAt(gps, 3);
    gps.advanceTo(6);
    expect(gps.getProblem()).toBeNull();
  });

  test('the problem does not flicker when only the watch fails', async () => {
    const watchFixes = jest.fn(({onError}) => {
      Promise.resolve('off').then(onError);
      return () => {};
    });
    const gps = await startHarness({
      location: {...createLocationStandIn(), watchFixes},
    });
    await runRetryAt(gps, 3);
    await runRetryAt(gps, 6);
    expect(watchFixes).toHaveBeenCalledTimes(3);
    expect(gps.onChange).toHaveBeenCalledTimes(1);
  });

  test('a retry does not prompt', async () => {
    const gps = await startWithAccess('off');
    await runRetryAt(gps, 3);
    expect(gps.location.getPromptCount()).toBe(1);
  });
});

describe('approximate location inferred from accuracy', () => {
  const getCoarseFields = () => ({accuracy: 1414});

  test('is reported when accuracy stays near a kilometer', async () => {
    const gps = await startHarness();
    gps.emitFix(0, getCoarseFields());
    gps.advanceTo(10);
    expect(gps.getProblem()).toBe('locationApproximate');
  });

  test('is not reported for the first seconds of a cold start', async () => {
    const gps = await startHarness();
    gps.emitFixes({from: 0, to: 9}, getCoarseFields);
    expect(gps.getProblem()).toBeNull();
  });

  test('is cleared by a good fix', async () => {
    const gps = await startHarness();
    gps.emitFixes({from: 0, to: 20}, getCoarseFields);
    gps.emitFix(21);
    expect(gps.getProblem()).toBeNull();
  });

  test('is not reported for poor reception after a good fix', async () => {
    const gps = await startHarness();
    gps.emitFix(0);
    gps.emitFixes({from: 1, to: 60}, getCoarseFields);
    expect(gps.getProblem()).toBeNull();
  });

  test('is reported when it follows a return to the foreground', async () => {
    const gps = await startHarness();
    gps.emitFix(0);
    await returnToForeground(gps);
    gps.emitFixes({from: 1, to: 20}, getCoarseFields);
    expect(gps.getProblem()).toBe('locationApproximate');
  });
});

describe('stop', () => {
  test('clears the watch', async () => {
    const gps = await startHarness();
    gps.source.stop();
    expect(gps.location.getWatcherCount()).toBe(0);
  });

  test('clears the retry timer', async () => {
    const gps = await startWithAccess('off');
    gps.source.stop();
    expect(gps.clock.getTimerCount()).toBe(0);
  });

  test('prevents a watch after a pending dialog', async () => {
    const gps = await startWithOpenDialog();
    gps.source.stop();
    await gps.grantAccess();
    expect(gps.location.getWatcherCount()).toBe(0);
  });

  test('prevents a later start', async () => {
    const gps = createHarness();
    gps.source.stop();
    await gps.source.start({canPrompt: true});
    expect(gps.location.getPromptCount()).toBe(0);
    expect(gps.location.getWatcherCount()).toBe(0);
  });

  test('ignores late callbacks from the device', async () => {
    const location = createLocationStandIn();
    const watchFixes = watcher => {
      location.watchFixes(watcher);
      return () => {};
    };
    const gps = await startHarness({location: {...location, watchFixes}});
    gps.source.stop();
    gps.emitFix(1);
    location.setAccess('off');
    expect(gps.samples).toEqual([]);
    expect(gps.onChange).not.toHaveBeenCalled();
  });
});
