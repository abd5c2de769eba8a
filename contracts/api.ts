import { z } from 'zod';

import { type ErrorCode, isErrorCode } from './apiErrors';
import {
  MAIL_CODE_LENGTH,
  MAX_DEVICE_MARKS,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './apiLimits';
import { instantField, nameField, uuidField } from './fields';

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }));
const passwordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const mailCodeField = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .length(MAIL_CODE_LENGTH);
export const tokenField = z.string().min(1).max(200);
export const uploadIdField = z.string().regex(/^[\w-]{1,100}$/);
export const fileNameField = nameField
  .trim()
  .min(1)
  .refine(name => [...name].every(letter => letter >= ' '), 'A name cannot hold control characters');

export const errorSchema = z.object({
  code: z.custom<ErrorCode>(isErrorCode),
  /** In English, for people who call the API by hand. */
  message: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;

export const serverInfoSchema = z.object({
  name: z.literal('kymo'),
  version: z.string(),
  /** Without mail there is no sign-up and no password reset. */
  sendsMail: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const loginSchema = z.object({ email: emailField, password: passwordField });
export type Login = z.infer<typeof loginSchema>;

/** A device sends back the marks of its earlier sign-ins, so that others' wrong passwords cannot keep it out. */
export const markedLoginSchema = loginSchema.extend({ marks: z.array(tokenField).max(MAX_DEVICE_MARKS).default([]) });

export const grantSchema = z.object({ token: tokenField, userId: z.string(), mark: tokenField.optional() });
export type Grant = z.infer<typeof grantSchema>;

export const codeRequestSchema = z.object({ email: emailField, language: z.string().max(35).default('en') });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The password comes with the code, so only the owner of the mailbox can ever choose it. */
export const verificationSchema = z.object({ email: emailField, code: mailCodeField, password: newPasswordField });
export type Verification = z.infer<typeof verificationSchema>;

export const deletionSchema = z.object({ password: passwordField });

export const profileSchema = z.object({
  userId: z.string(),
  email: z.string(),
  usedBytes: z.number(),
  allowedBytes: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

const upload = { id: uploadIdField, name: z.string(), size: z.number(), updatedAt: instantField };

export const uploadedMediaSchema = z.object({ ...upload, url: z.string().regex(/^https?:\/\//) });
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;

export const cloudFileSchema = z.object({
  ...upload,
  /** Rises with each save, and not with a rename. */
  version: z.int().positive(),
  /** The experiment that it was last saved from. */
  experimentId: uuidField.optional(),
});
export type CloudFile = z.infer<typeof cloudFileSchema>;

/** Entries are checked one by one by whoever reads them, so that a bad one hides no other. */
export const catalogueSchema = z.array(z.unknown());
