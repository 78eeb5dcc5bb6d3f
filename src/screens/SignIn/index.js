import { useRef, useState } from 'react';
import { View } from 'react-native';
import app from '../../../app.json';
import { EmailField, PasswordField, useTypedEmail } from '../../components/forms/AccountFields';
import { MailSent } from '../../components/forms/MailSent';
import { ServerLine } from '../../components/forms/ServerLine';
import { DeletionOutcome } from '../../components/shell/DeletionOutcome';
import { Form, Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Inline } from '../../components/ui/layout';
import { ErrorText, Text } from '../../components/ui/Text';
import { RADIUS, SPACE, themed } from '../../components/ui/theme';
import { useRequest } from '../../components/ui/useRequest';
import { signInSchema } from '../../domain/credentials';
import { fieldErrors } from '../../domain/schemas';
import { useAppNavigation } from '../../navigation/routes';
import { selectSignInServer } from '../../redux/account/server';
import { requestVerification, signIn } from '../../redux/account/signIn';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { KeptData } from './KeptData';
import { ProviderButtons } from './ProviderButtons';
import { useAskAboutData } from './useAskAboutData';

/** Another server starts the form afresh: its providers differ, and a typed password was not meant for it. */
export function SignIn() {
  const serverUrl = useAppSelector(selectSignInServer);
  return <SignInForm key={serverUrl} serverUrl={serverUrl} />;
}

/** @param {{ serverUrl: string }} props */
function SignInForm({ serverUrl }) {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const askAboutData = useAskAboutData();
  const { run, isBusy, error } = useRequest();
  const passwordInput = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const [email, setEmail] = useTypedEmail();
  const [password, setPassword] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  const [wasLinkSent, setLinkSent] = useState(false);

  const credentials = { email, password };
  const problems = fieldErrors(signInSchema, credentials);
  const shown = wasSubmitted ? problems : null;
  function submit() {
    setSubmitted(true);
    if (!problems) run(() => dispatch(signIn(credentials, askAboutData)));
  }

  const sendLink = () => dispatch(requestVerification(email));
  if (wasLinkSent) {
    const back = () => setLinkSent(false);
    return (
      <MailSent
        text={`A new link to verify ${email.trim()} should arrive in a few minutes.`}
        onResend={sendLink}
        onBack={back}
        onDone={back}
      />
    );
  }

  return (
    <Screen onBack={null}>
      <Form>
        <View style={styles.welcome}>
          <View style={styles.logo}>
            <Icon name="logo" color="onAccent" size={32} />
          </View>
          <Text role="heading" type="title">
            {app.displayName}
          </Text>
          <Text color="muted">Turn long-term goals into today’s next step.</Text>
        </View>
        <DeletionOutcome />
        <KeptData />
        <ServerLine url={serverUrl} onChange={() => navigation.navigate('Server')} />
        <EmailField
          value={email}
          onChange={setEmail}
          error={shown?.email}
          enterKeyHint="next"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          ref={passwordInput}
          value={password}
          onChange={setPassword}
          error={shown?.password}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <ErrorText>{error?.message}</ErrorText>
        <Button label="Sign in" isBusy={isBusy} onPress={submit} />
        {error?.code === 'email_unverified' && (
          <Button
            label="Send the link again"
            kind="secondary"
            onPress={() => run(() => sendLink().then(() => setLinkSent(true)))}
          />
        )}
        <ProviderButtons />
        <Inline wraps spreads style={styles.links}>
          <Button label="Create account" kind="link" onPress={() => navigation.navigate('CreateAccount')} />
          <Button label="Forgot password" kind="link" onPress={() => navigation.navigate('ForgotPassword')} />
        </Inline>
      </Form>
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  welcome: { alignItems: 'flex-start', gap: SPACE.xs, marginBottom: SPACE.sm },
  logo: {
    marginBottom: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
  links: { marginHorizontal: -SPACE.md },
}));
