import { z } from 'zod';

const PRIVATE_RANGE_PATTERN = /^(10\.|172\.(1[6-9]|2\d|3[01])\.|192\.168\.)/;

const privateAddressSchema = z.ipv4().regex(PRIVATE_RANGE_PATTERN);

/** True for a plain IPv4 address in 10.0.0.0/8, 172.16.0.0/12 or 192.168.0.0/16. */
export function isPrivateAddress(address: string): boolean {
  return privateAddressSchema.safeParse(address).success;
}
