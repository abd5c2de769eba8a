import type { Login } from '../../../contracts/api';
import type { User } from '../../Models/Account';

import type { AccountCalls } from './Api';
import type { Client } from './Client';

const CODE_PATHS = { signUp: '/auth/sign-up', reset: '/auth/reset' };

export function accountCalls({ ask, credentials }: Client): AccountCalls {
  async function enter(path: string, login: Login): Promise<User> {
    const address = credentials.requireAddress();
    const body = { ...login, marks: await credentials.marksFor(address) };
    const grant = await ask({ method: 'POST', path, address, body, token: null, reply: all => all.grantSchema });
    const user = { id: grant.userId, email: body.email };
    if (grant.mark) await credentials.keepMark(address, grant.mark);
    await credentials.keep({ address, token: grant.token, user });
    return user;
  }

  return {
    describeServer: address =>
      ask({ method: 'GET', path: '/server', address, token: null, reply: all => all.serverInfoSchema }),
    signIn: login => enter('/auth/login', login),
    verify: verification => enter('/auth/verify', verification),
    requestCode: (task, body) => ask({ method: 'POST', path: CODE_PATHS[task], body, token: null }),
    profile: () => ask({ method: 'GET', path: '/auth/account', reply: all => all.profileSchema }),
    async signOut() {
      const token = credentials.token();
      const address = credentials.requireAddress();
      await credentials.forget();
      // The device no longer has the token, so a server out of reach may just let it expire.
      ask({ method: 'POST', path: '/auth/logout', address, body: {}, token }).catch(() => undefined);
    },
    async deleteAccount(password) {
      await ask({ method: 'DELETE', path: '/auth/account', body: { password } });
      await credentials.forget();
    },
  };
}
