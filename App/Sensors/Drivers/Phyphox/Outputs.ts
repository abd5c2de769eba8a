import { Parser } from 'htmlparser2';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../../../contracts/limits';
import { PHYPHOX_UUIDS } from './Description';

/** A float32 in each packet of readings. */
export interface Output {
  offset: number;
  /** The bytes from one sample to the next in a packet that holds several, or else 0. */
  stride: number;
  name: string;
  unit: string;
  /** The sketch shows it. The library declares five channels whether they are used or not. */
  shown: boolean;
}

interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  text: string;
  parent?: XmlElement;
}

const DEFAULT_CHANNELS = 5;
const MAX_OUTPUTS = 32;

/** Sketches do not escape their labels, so this is read with a parser that forgives. */
function elementsOf(xml: string): XmlElement[] {
  const elements: XmlElement[] = [];
  let open: XmlElement | undefined;
  const handlers = {
    onopentag(tag: string, attributes: XmlElement['attributes']): void {
      open = { tag, attributes, text: '', parent: open };
      elements.push(open);
    },
    ontext(text: string): void {
      if (open) open.text += text.trim();
    },
    onclosetag(): void {
      open = open?.parent;
    },
  };
  new Parser(handlers, { xmlMode: true }).end(xml);
  return elements;
}

function captionOf(elements: readonly XmlElement[], buffer: string): Pick<Output, 'name' | 'unit' | 'shown'> {
  const use = elements.find(
    ({ tag, text, parent }) => tag === 'input' && text === buffer && ['graph', 'value'].includes(parent?.tag ?? ''),
  );
  const axis = use?.attributes.axis?.toUpperCase() ?? '';
  const view = use?.parent?.attributes ?? {};
  return {
    name: (view[`label${axis}`] || buffer).slice(0, MAX_NAME_LENGTH),
    unit: (view[`unit${axis}`] ?? '').slice(0, MAX_UNIT_LENGTH),
    shown: use !== undefined,
  };
}

function isByteCount(value: number): boolean {
  return Number.isInteger(value) && value >= 0;
}

/** Without a description, a packet is taken to be the library's usual five floats. */
export function outputsIn(xml: string): Output[] {
  const elements = elementsOf(xml);
  const declared = elements.filter(
    ({ tag, attributes, parent }) =>
      tag === 'output' &&
      parent?.tag === 'bluetooth' &&
      attributes.char?.toLowerCase() === PHYPHOX_UUIDS.readings &&
      attributes.extra === undefined,
  );
  if (declared.length === 0) {
    return Array.from({ length: DEFAULT_CHANNELS }, (_, place) => {
      return { offset: 4 * place, stride: 0, name: `CH${place + 1}`, unit: '', shown: true };
    });
  }
  const outputs = declared
    .filter(({ attributes }) => attributes.conversion === 'float32LittleEndian')
    .slice(0, MAX_OUTPUTS)
    .map(({ attributes, text }) => ({
      offset: Number(attributes.offset ?? 0),
      stride: Number(attributes.repeating ?? 0),
      ...captionOf(elements, text),
    }));
  return outputs.filter(
    ({ offset, stride }, place) =>
      isByteCount(offset) && isByteCount(stride) && outputs.findIndex(other => other.offset === offset) === place,
  );
}
