import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useRequestCode } from '../../hooks/useSession';
import { getErrorCode } from '../../services/api/ApiError';
import { layoutStyles } from '../../styles/layoutStyles';
import { describeError } from '../../utils/describeError';
import { CODE_LENGTH, validateEmail } from '../../utils/signInInput';
import TextButton from '../ui/TextButton';
import TextField from '../ui/TextField';
import SignInFrame from './SignInFrame';

/** Calls `onContinue({email, sentAtMs})`. `sentAtMs` is null if the user already has a code. */
export default function EmailStep({ initialEmail, onContinue }) {
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState(null);
  const { email, error: emailError } = validateEmail(text);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function sendCode() {
    setError(emailError);
    if (emailError || requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: () => onContinue({ email, sentAtMs: Date.now() }),
      onError: (failure) =>
        setError(describeError(getErrorCode(failure), failure.retryAfterSeconds)),
    });
  }

  function skipSending() {
    setError(emailError);
    if (!emailError) onContinue({ email, sentAtMs: null });
  }

  return (
    <SignInFrame
      heading="What’s your email?"
      explanation={`We’ll send you a ${CODE_LENGTH}-digit code. If you’re new, this creates your account.`}
      submitLabel="Send code"
      isBusy={requestCode.isPending}
      onSubmit={sendCode}
      onBack={navigation.goBack}
    >
      <TextField
        label="Email address"
        icon="email-outline"
        placeholder="name@example.com"
        error={error}
        value={text}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        blurOnSubmit={false}
        onChangeText={changeText}
        onSubmitEditing={sendCode}
      />
      <View style={layoutStyles.spreadRow}>
        <TextButton label="I already have a code" onPress={skipSending} />
        <TextButton label="Privacy notice" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </SignInFrame>
  );
}
