import {encodeWheelPacket} from '../standIns/bluetooth';
import {createVirtualPhone} from '../standIns/virtualPhone';
import version1 from './fixtures/version1.json';

// Riders' phones hold these formats. Never edit a fixture: add a new one, with
// a migration that keeps these tests passing.

const launchOnFixture = async fixture => {
  const items = Object.entries(fixture).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const phone = createVirtualPhone(
    Date.parse('2027-05-02T10:29:30-04:00'),
    Object.fromEntries(items),
  );
  await phone.launchApp();
  return phone;
};

describe('format version 1', () => {
  test.each(['sheets', 'settings', 'session', 'checks'])(
    'opens "%s" whole',
    async key => {
      const {services} = await launchOnFixture(version1);
      expect(services.records[key].getValue()).toMatchObject(
        version1[key].data,
      );
      expect(services.records[key].wasDamaged.getValue()).toBe(false);
    },
  );

  test('resumes its ride and adds the revolutions made since', async () => {
    const phone = await launchOnFixture(version1);
    phone.devices.bluetooth.emitPacket(encodeWheelPacket(15200, 0));
    expect(phone.getReadout()).toMatchObject({
      loop: 1,
      mileage: expect.closeTo(1.666568, 5),
      status: 'onTime',
      seconds: 9,
      nextPossible: 2.7,
    });
  });
});
