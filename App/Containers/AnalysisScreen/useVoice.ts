import { useNumbers } from '../../Helpers/useNumbers';
import { useWords } from '../../Helpers/useWords';

import type { Voice } from './Reports';

export function useVoice(): Voice {
  return { t: useWords().t, numbers: useNumbers() };
}
