import { classroomAddresses } from '../../server/http/addresses';
import { readSettings } from '../../server/settings';

test('with nothing set, the server stays on loopback and sends no mail', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 5966,
    mail: undefined,
    trustedProxies: [],
  });
});

test.each([
  ['PORT', { PORT: '80a' }],
  ['PORT', { PORT: '70000' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://kymo:hunter2@db.example/kymo' }],
  ['DATABASE_URL', { REDIS_URL: 'redis://:hunter2@cache.example' }],
  ['SMTP_URL', { SMTP_URL: 'hunter2@mail.example' }],
  ['KYMO_MAIL_FROM', { SMTP_URL: 'smtp://mail.example' }],
  ['KYMO_PUBLIC_URL', { KYMO_PUBLIC_URL: 'kymo.school.example' }],
  ['KYMO_PUBLIC_URL', { KYMO_PUBLIC_URL: 'https://school.example/kymo' }],
  ['KYMO_TLS_KEY', { KYMO_TLS_CERT: 'cert.pem' }],
  ['KYMO_TRUST_PROXY', { KYMO_TRUST_PROXY: 'true' }],
  ['KYMO_SIGN_UP_DOMAINS', { KYMO_SIGN_UP_DOMAINS: '@school.example' }],
  ['KYMO_ACCOUNT_STORAGE_MB', { KYMO_ACCOUNT_STORAGE_MB: '1 GB' }],
])('a bad %s is named, and its value is not repeated', (name, environment) => {
  expect(() => readSettings(environment)).toThrow(new RegExp(`^${name}\\S* must (?!.*hunter2)`));
});

test('the classroom address is a real network before a virtual one, and none on loopback', () => {
  const link = (address: string, internal = false) => [
    { address, internal, family: 'IPv4' as const, netmask: '', mac: '', cidr: null },
  ];
  const interfaces = () => ({ lo: link('127.0.0.1', true), docker0: link('198.51.100.1'), wlan0: link('192.0.2.20') });
  const on = (address: string) => classroomAddresses({}, { address, port: 5966, family: 'IPv4' }, interfaces);
  expect(on('0.0.0.0')).toEqual(['http://192.0.2.20:5966', 'http://198.51.100.1:5966']);
  expect(on('192.0.2.7')).toEqual(['http://192.0.2.7:5966']);
  expect([...on('127.0.0.1'), ...on('::1')]).toEqual([]);
});
