/** Well under the 255 bytes that file systems allow, at four bytes a character. */
const MAX_STEM_LENGTH = 60;

/** A name for a file made from a user's title, which every system accepts. */
export function fileNameFor(title: string, extension: string): string {
  const characters = Array.from(title, character => (character < ' ' ? ' ' : character));
  const stem = characters
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/[\\/:*?"<>|\s]+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Kymo'}.${extension}`;
}

/** A file's name without its folders and its extension. */
export function stemOf(path: string): string {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return name.replace(/\.[a-z][a-z\d]{0,7}$/i, '') || name;
}
