import { useWords } from './useWords';

import { datesIn, type Dates } from '../Localization/Dates';

export function useDates(): Dates {
  return datesIn(useWords().language);
}
