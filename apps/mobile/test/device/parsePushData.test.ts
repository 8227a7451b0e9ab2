import { parsePushData } from '../../src/device/native/parsePushData';

const pushData = {
  kind: 'reminder',
  refType: 'booking',
  refId: '0b0e7a52-6c1f-4f0e-9d43-5a1f6f3d2c10',
  notificationId: '7d5c1c1e-2b7a-4c55-8f0a-91c3e4b6a7d8',
};

it.each([
  ['FCM', { 'google.message_id': '0:1', from: '1234' }],
  ['APNs', { aps: { alert: { title: 'Recordatorio' } }, identifier: 'A1' }],
])('extracts the data fields of an %s payload', (_serviceName, serviceFields) => {
  expect(parsePushData({ payload: { ...serviceFields, ...pushData } })).toEqual(pushData);
});

it('returns null for an absent notification or an invalid payload', () => {
  expect(parsePushData(undefined)).toBeNull();
  expect(parsePushData({ payload: { ...pushData, refId: '../me' } })).toBeNull();
});
