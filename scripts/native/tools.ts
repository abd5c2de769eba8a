import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const OUTPUT = 'dist/native';
export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

export async function run(program: string, args: string[]): Promise<string> {
  return (await promisify(execFile)(program, args, { maxBuffer: 1 << 28 })).stdout;
}

export function reactNative(...args: string[]): Promise<string> {
  return run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
