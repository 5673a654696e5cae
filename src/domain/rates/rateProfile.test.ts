import { omit } from 'es-toolkit';
import { actualProfile } from '../../../test/fixtures/rateProfiles';
import { getProfileValues, getRateProfile } from './rateProfile';

const values = getProfileValues(actualProfile, 2);

test('a profile maps to the CLI names of its bank', () => {
  expect(values).toMatchObject({ 'rates_type@2': 4, 'roll_srate@2': 36, 'pitch_expo@2': 10 });
});

test('a profile is read from the values of its bank', () => {
  expect(getRateProfile(values, 2)).toEqual(actualProfile);
});

test('there is no profile when a value is missing', () => {
  expect(getRateProfile(omit(values, ['yaw_expo@2']), 2)).toBeUndefined();
});

test('there is no profile for an unknown rates type', () => {
  expect(getRateProfile({ ...values, 'rates_type@2': 7 }, 2)).toBeUndefined();
});
