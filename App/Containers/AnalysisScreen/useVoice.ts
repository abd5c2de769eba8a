import { useTranslation } from 'react-i18next';

import { useNumbers } from '../../Helpers/useNumbers';

import type { Voice } from './Reports';

export function useVoice(): Voice {
  return { t: useTranslation().t, numbers: useNumbers() };
}
