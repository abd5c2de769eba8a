import type { Quantity } from '../../../../contracts/quantities';
import { TIME_UNITS, type TimeUnit } from '../../../Models/DataImport';
import { standardUnit } from '../../../Signal/UnitSpelling';
import { quantityOfUnit } from '../../../Signal/Units';

const TIME_SPELLINGS: Record<TimeUnit, RegExp> = {
  ns: /^(?:ns|nanos\S*)$/i,
  µs: /^(?:[uµμ]s(?:ec)?|mi[ck]ros(?:e\S+)?)$/i,
  // Not mS, which is a conductance.
  ms: /^(?:ms|MS|msecs?|[Mm]ill?iss?(?:[ei]\S+)?|MILLIS(?:ECONDS)?|мс|毫秒|ミリ秒)$/,
  s: /^(?:s|se[ckg]s?\.?|se[ckg][ou]n[dt]\S{0,3}|sn|saniye|detik|giây|с|сек\S*|秒|초)$/i,
  min: /^(?:mins?\.?|minuu?t\S*|perc|dk|dakika|menit|phút|мин\S*|分钟?|分鐘|분)$/i,
  h: /^(?:h|hrs?|hours?|std\.?|stunden?|heures?|horas?|ч|час\S*|小[时時])$/i,
  d: /^(?:d|days?|tage?|jours?|d[ií]as?)$/i,
};

export function timeUnitOf(text: string): TimeUnit | undefined {
  return TIME_UNITS.find(unit => TIME_SPELLINGS[unit].test(text));
}

export function quantityOfImported(unit: string): Quantity {
  // Other apps write g and G for multiples of gravity, which must not be converted as grams or gauss.
  return /^g$/i.test(unit) ? 'other' : quantityOfUnit(unit);
}

export function isKnownUnit(text: string): boolean {
  return (
    timeUnitOf(text) !== undefined ||
    quantityOfUnit(standardUnit(text)) !== 'other' ||
    /^(?:%|dB|Hz|ppm|bpm|C|(?:unit|[Ww]eek|[Mm]onth|[Yy]ear)s?|\w{1,4}\/\S{1,4}|(?:hh?:)?mm(?::ss)?)$/.test(text)
  );
}
