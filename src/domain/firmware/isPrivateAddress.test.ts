import { isPrivateAddress } from './isPrivateAddress';

test.each(['192.168.4.1', '10.0.0.7', '172.16.0.1', '172.31.255.254'])('accepts %s', (address) => {
  expect(isPrivateAddress(address)).toBe(true);
});

test.each([
  '',
  '203.0.113.5',
  '172.32.0.1',
  '192.168.4.256',
  '192.168.4.1.example.com',
  '192.168.4.1@example.com',
  '010.0.0.1',
])('rejects "%s"', (address) => {
  expect(isPrivateAddress(address)).toBe(false);
});
