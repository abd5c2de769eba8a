import type { TFunction } from 'i18next';

import { datesIn } from '../../Localization/Dates';
import { verdictOf, type Assessment } from '../../Models/Assessment';
import { sortOfEntry, type ListedEntry } from '../../Models/JournalEntry';
import type { ReportOutline } from '../../Models/Report';

export interface Coursework {
  title: string;
  studentNames: string;
  exportedAt: string;
  entries: readonly ListedEntry[];
  assessments: readonly Assessment[];
}

/** Says what an export holds, in the user's language. */
export function outlineOf(work: Coursework, t: TFunction, language: string): ReportOutline {
  const dates = datesIn(language);
  const entries = work.entries.map((entry, index) => ({
    label: t(`journal.entry.${sortOfEntry(entry)}`, { number: index + 1 }),
    picture: entry.item?.id,
    text: entry.text ?? '',
    remark: entry.mediaUri && !entry.item ? t('media.missing') : dates.dayAndTime(entry.createdAt),
  }));
  const questions = work.assessments.map((assessment, index) => {
    const verdict = verdictOf(assessment);
    return {
      label: t('report.question', { number: index + 1 }),
      text: assessment.prompt,
      answer: verdict === 'unanswered' ? undefined : assessment.response,
      remark: verdict === 'given' ? undefined : t(`report.${verdict}`),
    };
  });
  return {
    language,
    title: work.title,
    byline: [work.studentNames, dates.day(work.exportedAt)].filter(Boolean),
    sections: [
      { heading: t('journal.title'), items: entries },
      { heading: t('report.questions'), items: questions },
    ].filter(section => section.items.length > 0),
  };
}
