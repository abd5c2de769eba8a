import type { HELP_GROUPS, HelpSource } from '../../Models/HelpTopic';
import { ANALYSING_HELP } from './Analysing';
import { RECORDING_HELP } from './Recording';
import { TEACHING_HELP } from './Teaching';
import { TROUBLE_HELP } from './Troubles';

export const HELP: Record<(typeof HELP_GROUPS)[number], HelpSource[]> = {
  start: RECORDING_HELP,
  analyse: ANALYSING_HELP,
  teach: TEACHING_HELP,
  trouble: TROUBLE_HELP,
};
