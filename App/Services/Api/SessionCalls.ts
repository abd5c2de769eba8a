import type { RunPartAddress, SessionCalls } from './Api';
import type { Client } from './Client';

function sessionPath(code: string): string {
  return `/sessions/${encodeURIComponent(code)}`;
}

function partPath({ code, runId, part }: RunPartAddress): string {
  return `${sessionPath(code)}/runs/${runId}/parts/${part}`;
}

export function sessionCalls({ ask, download, credentials }: Client): SessionCalls {
  return {
    openSession: () => ask({ method: 'POST', path: '/sessions', body: {}, reply: all => all.openedSessionSchema }),
    closeSession: code => ask({ method: 'DELETE', path: sessionPath(code) }),
    async joinSession(code, name) {
      const path = `${sessionPath(code)}/join`;
      return (await ask({ method: 'POST', path, body: { name }, token: null, reply: all => all.seatSchema })).token;
    },
    uploadRunPart: (address, body, control) => ask({ ...control, method: 'PUT', path: partPath(address), body }),
    downloadRunPart: (address, token, control) => download({ ...control, path: partPath(address), token }),
    socketAddress: code => `${credentials.requireAddress().replace(/^http/, 'ws')}/ws${sessionPath(code)}`,
  };
}
