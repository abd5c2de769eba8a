import {
  envelopeSchema,
  KYMO_VERSION,
  MANIFEST_PATH,
  manifestSchema,
  MAX_MANIFEST_BYTES,
  type Manifest,
} from '../../../../contracts/kymoFile';
import { Fault } from '../../../Models/Fault';
import { bytesOf } from '../ByteStream';
import { refuseAbove } from '../Limits';
import type { ZipEntry } from '../Zip/ZipReader';

export function invalid(part: string): Fault {
  return new Fault('fileFaults.invalid', { part });
}

export function checkedManifest(candidate: unknown): Manifest {
  const { data, error } = manifestSchema.safeParse(candidate);
  if (error) throw invalid(error.issues[0].path.join('.') || MANIFEST_PATH);
  return data;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw invalid(MANIFEST_PATH);
  }
}

export async function readManifest({ size, stream }: ZipEntry): Promise<Manifest> {
  refuseAbove(size, MAX_MANIFEST_BYTES, 'fileFaults.unpacksTooLarge');
  const json = parseJson(await bytesOf(stream));
  const version = envelopeSchema.safeParse(json).data?.version ?? KYMO_VERSION;
  if (version > KYMO_VERSION) throw new Fault('fileFaults.newer');
  return checkedManifest(json);
}
