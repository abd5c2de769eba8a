import { BUILT_IN_SERVER_ADDRESS } from '../../Config/Server';
import { serverFault, type User } from '../../Models/Account';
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
  private readonly ports: CredentialPorts;
  private readonly listeners = new Set<() => void>();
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
    this.listeners.forEach(listener => listener());
  }

  onRefused(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
