export interface Dates {
  day(instant: string): string;
  dayAndTime(instant: string): string;
}

const DAY = { year: 'numeric', month: 'short', day: 'numeric' } as const;

export function datesIn(language: string): Dates {
  const day = new Intl.DateTimeFormat(language, DAY);
  const dayAndTime = new Intl.DateTimeFormat(language, { ...DAY, hour: 'numeric', minute: '2-digit' });
  return {
    day: instant => day.format(new Date(instant)),
    dayAndTime: instant => dayAndTime.format(new Date(instant)),
  };
}
