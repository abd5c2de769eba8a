import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

import type { FastifyRequest } from 'fastify';

import type { Settings } from '../settings';

const THIS_MACHINE = /^(?:(?:.+\.)?localhost|127\.[\d.]+|0\.0\.0\.0|\[?::1?\]?)$/i;
const EVERY_INTERFACE = ['0.0.0.0', '::'];
const VIRTUAL_INTERFACE = /^(?:docker|br-|veth|virbr|vmnet|vboxnet|virtualbox|vmware|tun|utun|wg|tailscale)/i;

type Reach = Pick<Settings, 'tls' | 'publicAddress'>;

function originOf({ tls }: Reach, host: string, port: number): string {
  return new URL(`${tls ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`).origin;
}

export function localAddress(settings: Reach, { address, port }: AddressInfo): string {
  return originOf(settings, EVERY_INTERFACE.includes(address) ? '127.0.0.1' : address, port);
}

/** Where other devices can reach this server, likeliest first. Empty if it listens on loopback only. */
export function classroomAddresses(
  settings: Reach,
  { address, port }: AddressInfo,
  readInterfaces = networkInterfaces,
): string[] {
  if (settings.publicAddress) return [settings.publicAddress];
  if (!EVERY_INTERFACE.includes(address)) return THIS_MACHINE.test(address) ? [] : [originOf(settings, address, port)];
  return Object.entries(readInterfaces())
    .sort(([a], [b]) => Number(VIRTUAL_INTERFACE.test(a)) - Number(VIRTUAL_INTERFACE.test(b)))
    .flatMap(([, links = []]) => links)
    .filter(link => link.family === 'IPv4' && !link.internal && !link.address.startsWith('169.254.'))
    .map(link => originOf(settings, link.address, port));
}

export function requestedAddress(request: FastifyRequest): string {
  // Some proxies forward a socket's scheme as ws or wss.
  return `${request.protocol.replace(/^ws/, 'http')}://${request.host}`;
}

/** The address to hand to others: the configured one, else the one that reached us, unless that is loopback. */
export function shareableAddress(settings: Reach, request: FastifyRequest): string | null {
  if (!settings.publicAddress && !THIS_MACHINE.test(request.hostname)) return requestedAddress(request);
  return classroomAddresses(settings, request.server.server.address() as AddressInfo)[0] ?? null;
}
