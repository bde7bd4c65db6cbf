import { createHttpClient } from '@/services/http-client';

const client = createHttpClient('https://api.roundwell.test');

test('repeats the key of a list parameter, as the API expects', () => {
  const uri = client.getUri({ url: '/patient-snapshots', params: { id: ['a', 'b'] } });

  expect(uri).toBe('https://api.roundwell.test/patient-snapshots?id=a&id=b');
});

test('gives up on a request after 15 seconds', () => {
  expect(client.defaults.timeout).toBe(15_000);
});
