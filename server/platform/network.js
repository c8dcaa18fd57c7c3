import { isIPv6 } from 'node:net';

import proxyAddress from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';

/** Gives the client's address of a bare Node request, as Fastify's `request.ip` does. */
export function addressReader(trustProxy = []) {
  const trusted = proxyAddress.compile(trustProxy);
  return (request) => proxyAddress(request, trusted);
}

/** One IPv6 subscriber holds a whole /64, so its addresses count as one. Any other text comes back as it is. */
export function networkOf(address) {
  if (!isIPv6(address) || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4' ? parsed.toString() : `${parsed.parts.slice(0, 4).join(':')}/64`;
}

export function isProxyList(list) {
  try {
    return Boolean(proxyAddress.compile(list)) && !list.some((item) => /^\d+$/.test(item));
  } catch {
    return false;
  }
}
