import fc from 'fast-check';

import { applyPatches, patchesWithin } from '../../App/Models/BytePatch';
import { Fault } from '../../App/Models/Fault';
import { orientationIn, orientationSegment } from '../../App/Services/Media/Clean/Exif';
import { acceptedFormatOf } from '../../App/Services/Media/Clean/Format';
import { cleanImage } from '../../App/Services/Media/Clean/Image';
import { cleanVideo } from '../../App/Services/Media/Clean/Video';
import { holdsLocation, sample } from './samples';

const FORMATS = ['jpg', 'png', 'webp', 'gif', 'mp4', 'mov'];

function sourceOf(bytes: Uint8Array, size = bytes.length) {
  return { size, read: async (start: number, end: number) => bytes.subarray(start, end) };
}

async function cleaned(bytes: Uint8Array) {
  const format = await acceptedFormatOf(sourceOf(bytes));
  if (format !== 'mp4' && format !== 'mov') return { format, ...cleanImage(bytes, format) };
  const { patches, ...size } = await cleanVideo(sourceOf(bytes));
  return { format, ...size, bytes: applyPatches(new Uint8Array(bytes), patches) };
}

function box(type: string, content: string) {
  return Buffer.concat([Buffer.of(0, 0, 0, 8 + content.length), Buffer.from(type + content)]);
}

describe.each(FORMATS)('a %s file', format => {
  const located = sample(`located.${format}`);

  test('loses its location, and is measured upright', async () => {
    const clean = await cleaned(located);
    expect([holdsLocation(located), holdsLocation(clean.bytes)]).toEqual([true, false]);
    expect(clean).toMatchObject({
      format,
      ...(format === 'gif' ? { width: 64, height: 32 } : { width: 32, height: 64 }),
    });
  });

  test('is not changed by a second cleaning, so files round-trip', async () => {
    const { bytes } = await cleaned(located);
    expect((await cleaned(bytes)).bytes).toEqual(bytes);
  });

  test('is refused when it is cut short', async () => {
    await expect(cleaned(located.subarray(0, located.length >> 1))).rejects.toThrow('media.damaged');
  });

  test('with corrupt bytes is cleaned or refused with a message', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(located.length - 1), fc.nat(255)), { minLength: 1, maxLength: 40, size: 'max' }),
        async flips => {
          const bytes = new Uint8Array(located);
          for (const [at, value] of flips) bytes[at] = value;
          expect(
            await cleaned(bytes).then(
              clean => clean.width > 0,
              error => error instanceof Fault || error,
            ),
          ).toBe(true);
        },
      ),
      { numRuns: 400 },
    ));
});

test('a JPEG keeps its pixels, and of its EXIF only the orientation', async () => {
  const located = Buffer.from(sample('located.jpg'));
  const picture = located.subarray(located.indexOf(Buffer.of(0xff, 0xdb)));
  const expected = Buffer.concat([located.subarray(0, 20), orientationSegment(6), picture]);
  expect(Buffer.from((await cleaned(located)).bytes)).toEqual(expected);
});

test('stray bytes between a JPEG’s segments are skipped', async () => {
  const located = sample('located.jpg');
  const untidy = Buffer.concat([located.subarray(0, 20), Buffer.of(0, 0, 0xff), located.subarray(20)]);
  expect(await cleaned(untidy)).toEqual(await cleaned(located));
});

test('the orientation is read in either byte order', () => {
  expect(orientationIn(Buffer.from('49492a00080000000100120103000100000008000000', 'hex'))).toBe(8);
  expect(orientationIn(orientationSegment(3).subarray(4))).toBe(3);
});

test.each(['jpg', 'png', 'webp', 'gif'])(
  'a video after the end of a %s, as in a motion photo, is dropped',
  async format => {
    const photo = sample(`located.${format}`);
    expect(await cleaned(Buffer.concat([photo, sample('located.mp4')]))).toEqual(await cleaned(photo));
  },
);

test('of a video’s samples, only those of its data track change', async () => {
  const located = Buffer.from(sample('located.mp4'));
  const { bytes } = await cleaned(located);
  const from = located.indexOf('mdat');
  const erased = located.filter((byte, at) => at > from && byte !== bytes[at]);
  expect(Buffer.from(erased).toString()).toBe('\x14HIDDEN-PLACE 48.8583\x14HIDDEN-PLACE 48.8584');
});

test('a maker’s own box in a video is erased', async () => {
  const { bytes } = await cleaned(Buffer.concat([sample('located.mp4'), box('sefd', 'HIDDEN-PLACE')]));
  expect(holdsLocation(bytes)).toBe(false);
});

test('what cannot be cleaned or shown is refused with its cause', async () => {
  const vast = Buffer.from(sample('located.png'));
  vast.writeUInt32BE(9_000_000, 16);
  await expect(cleaned(vast)).rejects.toThrow('media.tooManyPixels');
  await expect(cleaned(sample('photo.heic'))).rejects.toThrow('media.heic');
  await expect(cleaned(Buffer.from('<svg></svg>'))).rejects.toThrow('media.unsupported');
  await expect(cleaned(new Uint8Array())).rejects.toThrow('media.unsupported');
  await expect(cleaned(Buffer.concat([sample('located.mp4'), box('moof', '')]))).rejects.toThrow('media.locationStays');
});

test.each([
  ['jpg', 40],
  ['mp4', 200],
])('a %s may have %i MB and no more', async (format, limit) => {
  const head = sample(`located.${format}`);
  await expect(acceptedFormatOf(sourceOf(head, limit * 1e6))).resolves.toBe(format);
  await expect(acceptedFormatOf(sourceOf(head, limit * 1e6 + 1))).rejects.toMatchObject({
    phrase: { key: 'media.tooLarge', values: { limit } },
  });
});

test('patching a file a piece at a time equals patching it whole', async () => {
  const located = sample('located.mov');
  const { patches } = await cleanVideo(sourceOf(located));
  const whole = Buffer.from((await cleaned(located)).bytes);
  fc.assert(
    fc.property(fc.nat(located.length - 1), fc.integer({ min: 1, max: 3000 }), (start, length) => {
      const piece = located.slice(start, start + length);
      return whole
        .subarray(start, start + length)
        .equals(applyPatches(piece, patchesWithin(patches, start, start + piece.length)));
    }),
  );
});
