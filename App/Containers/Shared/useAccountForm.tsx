import { useFormik } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import type { ZodType } from 'zod';

import { useWords } from '../../Helpers/useWords';

import { MAIL_CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../../contracts/apiLimits';

import type { TextInput, TextInputProps } from 'react-native';
import { TextField } from '../../Components/TextField';
import { Toggle } from '../../Components/Toggle';

const KEYPADS = {
  email: { inputMode: 'email', autoComplete: 'email' },
  password: { autoComplete: 'current-password' },
  newPassword: { autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;

const RULES = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH, digits: MAIL_CODE_LENGTH };

type FieldKind = keyof typeof KEYPADS;

/** The field's name in the request. */
function nameOf(kind: FieldKind): Exclude<FieldKind, 'newPassword'> {
  return kind === 'newPassword' ? 'password' : kind;
}

interface Options<Values> {
  /** The server's own schema for the request. */
  schema: ZodType<Values>;
  kinds: readonly FieldKind[];
  email?: string;
  onSubmit: (values: Values) => void;
}

/** The fields of a form about the account, and the function that submits it. */
export function useAccountForm<Values>({ schema, kinds, email = '', onSubmit }: Options<Values>): {
  fields: ReactElement;
  submit: () => void;
} {
  const { t } = useWords();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [showsPassword, setShowsPassword] = useState(false);
  const form = useFormik({
    initialValues: { email, password: '', code: '' },
    validate: values =>
      Object.fromEntries(schema.safeParse(values).error?.issues.map(issue => [issue.path[0], issue.code]) ?? []),
    onSubmit: async values => onSubmit(schema.parse(values)),
  });
  const submit = (): void => void form.submitForm();

  const fields = (
    <>
      {kinds.map((kind, index) => {
        const name = nameOf(kind);
        const isLast = index === kinds.length - 1;
        return (
          <TextField
            {...KEYPADS[kind]}
            key={kind}
            ref={input => void (inputs.current[index] = input)}
            label={t(`account.fields.${kind}`)}
            hint={kind === 'newPassword' ? t('account.passwordHint', RULES) : undefined}
            error={form.submitCount > 0 && form.errors[name] ? t(`account.mistakes.${kind}`, RULES) : undefined}
            value={form.values[name]}
            onChangeText={form.handleChange(name)}
            secureTextEntry={name === 'password' && !showsPassword}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint={isLast ? 'go' : 'next'}
            onSubmitEditing={isLast ? submit : () => inputs.current[index + 1]?.focus()}
          />
        );
      })}
      {kinds.includes('newPassword') && (
        <Toggle label={t('account.showPassword')} value={showsPassword} onChange={setShowsPassword} />
      )}
    </>
  );
  return { fields, submit };
}
