import { getPushRoute } from '@/models/push-route';

const patientId = '11111111-1111-4111-8111-111111111111';
const administrationId = '22222222-2222-4222-8222-222222222222';

test.each([
  ['check_requested', '/checks'],
  ['check_decided', `/patient/${patientId}/administration/${administrationId}`],
  ['advice_received', `/patient/${patientId}/advice`],
  ['announcement_posted', `/patient/${patientId}?tab=announcements`],
  ['attention_needed', '/attention'],
])('a push of kind %s opens %s', (kind, expectedRoute) => {
  expect(getPushRoute({ kind, patientId, administrationId })).toBe(expectedRoute);
});

test.each([
  [undefined],
  [{ kind: 'unknown', patientId }],
  [{ kind: 'advice_received', patientId: '../sync' }],
])('the data %j opens nothing', (data) => {
  expect(getPushRoute(data)).toBeNull();
});
