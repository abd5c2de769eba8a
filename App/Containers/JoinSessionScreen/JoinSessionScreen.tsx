import { useFormik } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useAccountJob } from '../Shared/useAccountJob';
import { useSessionRequest } from '../Shared/useSessionRequest';

import { useWords } from '../../Helpers/useWords';

import { styles } from './JoinSessionScreenStyle';

import { joinSchema } from '../../../contracts/session';
import { CODE_LENGTH, MAX_GUEST_NAME_LENGTH } from '../../../contracts/sessionLimits';
import { serverAddressOf } from '../../Models/Account';
import { joinCodeOf } from '../../Models/Session';
import { accountActions } from '../../Stores/Account/Slice';
import { selectHostedSession } from '../../Stores/Session/Selectors';
import { sessionActions } from '../../Stores/Session/Slice';
import type { ScreenProps } from '../Root/ScreenProps';

import type { TextInput } from 'react-native';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { TextField } from '../../Components/TextField';
import { Txt } from '../../Components/Txt';
import { ScanCodeButton } from '../Shared/ScanCodeButton';
import { Screen } from '../Shared/Screen';
import { ServerGate } from '../Shared/ServerGate';
import { StillHosting } from '../Shared/StillHosting';

function JoinForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const serverAddress = useAppSelector(state => state.account.serverAddress);
  const request = useSessionRequest();
  const serverChange = useAccountJob('server');
  const nameInput = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { code: initialCode, name: '' },
    validate: values => ({
      ...(!joinCodeOf(values.code) && { code: t('joinSession.codeMistake', { length: CODE_LENGTH }) }),
      ...(!joinSchema.safeParse(values).success && { name: t('common.required') }),
    }),
    onSubmit: async ({ code, name }) =>
      dispatch(sessionActions.joinRequested({ code: joinCodeOf(code) ?? code, name })),
  });
  const mistakes = form.submitCount > 0 ? form.errors : {};
  const submit = (): void => void form.submitForm();
  const setCode = (text: string): void => void form.setFieldValue('code', joinCodeOf(text) ?? text);

  function takeScanned(text: string): void {
    setCode(text);
    const address = text.includes('/join/') && serverAddressOf(text);
    if (address && address !== serverAddress) dispatch(accountActions.serverChosen(address));
  }

  const scanner = (
    <>
      <ScanCodeButton onCode={takeScanned} />
      {!!serverChange.error && <Notice tone="danger" text={serverChange.error} />}
    </>
  );
  return (
    <ServerGate shortcut={scanner}>
      <Txt centred kind="small" tone="muted">
        {t('joinSession.instruction')}
      </Txt>
      <TextField
        label={t('joinSession.code')}
        error={mistakes.code}
        value={form.values.code}
        onChangeText={setCode}
        onSubmitEditing={() => nameInput.current?.focus()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        style={styles.code}
      />
      <TextField
        ref={nameInput}
        label={t('joinSession.name')}
        error={mistakes.name}
        value={form.values.name}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={submit}
        autoFocus={initialCode !== ''}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_GUEST_NAME_LENGTH}
        enterKeyHint="go"
      />
      {!!request.error && <Notice tone="danger" text={request.error} />}
      <Button label={t('joinSession.join')} busy={request.busy || serverChange.busy} onPress={submit} />
    </ServerGate>
  );
}

export default function JoinSessionScreen({ route }: ScreenProps<'JoinSession'>): ReactElement {
  const hosted = useAppSelector(selectHostedSession);
  return (
    <Screen>
      {hosted ? (
        <StillHosting experimentId={hosted.experimentId} />
      ) : (
        <JoinForm initialCode={joinCodeOf(route.params?.code ?? '') ?? ''} />
      )}
    </Screen>
  );
}
