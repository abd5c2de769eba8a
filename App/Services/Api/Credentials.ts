import { MAX_DEVICE_MARKS } from '../../../contracts/apiLimits';
import { BUILT_IN_SERVER_ADDRESS } from '../../Config/Server';
import { serverFault, type User } from '../../Models/Account';
import { Emitter } from '../../Models/Emitter';
import type { KeychainPort } from '../../Platform/Keychain/KeychainPort';
import type { OriginPort } from '../../Platform/Origin/OriginPort';

/** A token is kept with the address that issued it, so that it is never sent to another. */
interface Pass {
  address: string;
  token: string;
  user: User;
}

export interface CredentialPorts {
  keychain: KeychainPort;
  origin: OriginPort;
}

/** Which server the app talks to, and as whom. */
export class Credentials {
  readonly refusals = new Emitter<void>();
  private readonly ports: CredentialPorts;
  private chosenAddress: string | null = null;
  private pass: Pass | null = null;

  constructor(ports: CredentialPorts) {
    this.ports = ports;
  }

  address(): string | null {
    return this.chosenAddress ?? this.ports.origin.address() ?? BUILT_IN_SERVER_ADDRESS;
  }

  requireAddress(): string {
    const address = this.address();
    if (address === null) throw serverFault('noServer');
    return address;
  }

  token(): string | null {
    return this.pass?.address === this.address() ? this.pass.token : null;
  }

  async pointAt(address: string | null): Promise<User | null> {
    this.chosenAddress = address;
    this.pass ??= JSON.parse((await this.ports.keychain.read('account')) ?? 'null') as Pass | null;
    if (this.pass && this.token() === null) await this.forget();
    return this.pass?.user ?? null;
  }

  async keep(pass: Pass): Promise<void> {
    await this.ports.keychain.write('account', JSON.stringify(pass));
    this.pass = pass;
  }

  async forget(): Promise<void> {
    this.pass = null;
    await this.ports.keychain.clear('account');
  }

  /** A late refusal of an earlier token must not end a newer sign-in. */
  async refused(token: string | null): Promise<void> {
    if (token !== this.token()) return;
    await this.forget();
    this.refusals.emit();
  }

  /** Marks outlast a sign-out. Like a token, they go only to the server that issued them. */
  async marksFor(address: string): Promise<string[]> {
    const [issuer, ...marks] = ((await this.ports.keychain.read('marks')) ?? '').split(' ');
    return issuer === address ? marks : [];
  }

  async keepMark(address: string, mark: string): Promise<void> {
    const latest = [...new Set([mark, ...(await this.marksFor(address))])].slice(0, MAX_DEVICE_MARKS);
    await this.ports.keychain.write('marks', [address, ...latest].join(' '));
  }
}
