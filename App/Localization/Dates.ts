export interface Dates {
  day(instant: string): string;
  dayAndTime(instant: string): string;
}

const DAY = { year: 'numeric', month: 'short', day: 'numeric' } as const;

// Making a formatter is slow, and every row of a list asks for one.
const made: Record<string, Dates> = {};

function makeDates(language: string): Dates {
  // The device knows the region, so it decides for its own language.
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  const locale = deviceLocale.startsWith(`${language}-`) ? deviceLocale : language;
  const day = new Intl.DateTimeFormat(locale, DAY);
  const dayAndTime = new Intl.DateTimeFormat(locale, { ...DAY, hour: 'numeric', minute: '2-digit' });
  return {
    day: instant => day.format(new Date(instant)),
    dayAndTime: instant => dayAndTime.format(new Date(instant)),
  };
}

export function datesIn(language: string): Dates {
  return (made[language] ??= makeDates(language));
}
