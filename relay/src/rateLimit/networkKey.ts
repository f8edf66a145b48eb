import { IPv6 } from 'ipaddr.js';

const PREFIX_64_GROUP_COUNT = 4;

/** Returns an IPv4 address unchanged, and the /64 prefix of an IPv6 address, since one subscriber holds all of it. */
export function getNetworkKey(address: string): string {
  if (!IPv6.isValid(address)) return address;
  const parsedAddress = IPv6.parse(address);
  if (parsedAddress.isIPv4MappedAddress()) return parsedAddress.toIPv4Address().toString();
  return parsedAddress.parts.slice(0, PREFIX_64_GROUP_COUNT).join(':');
}
