import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { i18n } from 'i18next';

import { MAIL_CODE_MINUTES } from '../../contracts/apiLimits';
import { packagePath } from '../packageRoot';
import type { Settings } from '../settings';

interface CodeMail {
  to: string;
  letter: 'signUp' | 'alreadyRegistered' | 'reset';
  language: string;
  code: string;
}

export type Mailer = (mail: CodeMail) => Promise<void>;

async function loadTexts(): Promise<i18n> {
  const texts = (await import('i18next')).createInstance();
  await texts.init({ fallbackLng: 'en', resources: {} });
  const folder = packagePath('server/mail/texts');
  for (const file of (await readdir(folder)).filter(name => name.endsWith('.json'))) {
    const bundle: unknown = JSON.parse(await readFile(join(folder, file), 'utf8'));
    texts.addResourceBundle(basename(file, '.json'), 'translation', bundle);
  }
  return texts;
}

export async function openMailer({ url, from }: NonNullable<Settings['mail']>): Promise<Mailer> {
  const texts = await loadTexts();
  const transport = (await import('nodemailer')).createTransport(url);
  return async ({ to, letter, language, code }) => {
    const t = texts.getFixedT(language);
    await transport.sendMail({
      from,
      to: { name: '', address: to },
      subject: t(`${letter}.subject`),
      text: [t(`${letter}.opening`), code, t('closing', { minutes: MAIL_CODE_MINUTES })].join('\n\n'),
    });
  };
}
