import {duplicateSheet, partitionSheets} from '../../src/sheets/sheets';
import {KEY_AT, buildSheet} from '../support/builders';

test('upcoming and past events each start nearest today', () => {
  const sheets = ['2027-04-01', '2027-06-01', '2027-05-02', '2027-05-01'].map(
    eventDate => buildSheet(undefined, {eventDate}),
  );
  expect(partitionSheets(sheets, '2027-05-02')).toMatchObject({
    upcoming: [{eventDate: '2027-05-02'}, {eventDate: '2027-06-01'}],
    past: [{eventDate: '2027-05-01'}, {eventDate: '2027-04-01'}],
  });
});

test('the name of a duplicate stays within 60 characters', () => {
  const sheet = buildSheet(undefined, {name: 'x'.repeat(60)});
  expect(duplicateSheet(KEY_AT, sheet, ' (copy)').name).toBe(
    `${'x'.repeat(53)} (copy)`,
  );
});
