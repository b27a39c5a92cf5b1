import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequestCode, useVerifyCode } from '../../hooks/useSession';
import { getErrorCode } from '../../services/api/ApiError';
import { layoutStyles } from '../../styles/layoutStyles';
import { fontFamilies } from '../../styles/theme';
import { describeError } from '../../utils/describeError';
import { displayToast } from '../../utils/displayToast';
import { CODE_LENGTH, parseCode } from '../../utils/signInInput';
import TextButton from '../ui/TextButton';
import TextField from '../ui/TextField';
import ResendButton from './ResendButton';
import SignInFrame from './SignInFrame';

export default function CodeStep({ email, sentAtMs, onResent, onChangeEmail }) {
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  function handleFailure(failure) {
    // The field is full, so it would refuse the next code.
    if (failure.status === 401) setCode('');
    setError(describeError(getErrorCode(failure), failure.retryAfterSeconds));
  }

  function submitCode(digits) {
    const isComplete = digits.length === CODE_LENGTH;
    setError(isComplete ? null : `Type all ${CODE_LENGTH} digits from the email.`);
    if (!isComplete || verifyCode.isPending) return;
    verifyCode.mutate({ email, code: digits }, { onError: handleFailure });
  }

  function changeText(text) {
    const digits = parseCode(text);
    if (digits === code) return;
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function resendCode() {
    setError(null);
    requestCode.mutate(email, {
      onSuccess: () => {
        onResent(Date.now());
        displayToast('We’ve sent you a new code');
      },
      onError: handleFailure,
    });
  }

  return (
    <SignInFrame
      heading="Check your email"
      explanation={`Type the ${CODE_LENGTH}-digit code we sent to ${email}.`}
      submitLabel="Confirm code"
      isBusy={verifyCode.isPending}
      onSubmit={() => submitCode(code)}
      onBack={onChangeEmail}
    >
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextField
        label="Sign-in code"
        placeholder={'–'.repeat(CODE_LENGTH)}
        hint="It works for 10 minutes. If it hasn’t arrived, check your junk folder."
        error={error}
        value={code}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        blurOnSubmit={false}
        contentStyle={styles.code}
        onChangeText={changeText}
        onSubmitEditing={() => submitCode(code)}
      />
      <View style={layoutStyles.spreadRow}>
        <ResendButton sentAtMs={sentAtMs} isSending={requestCode.isPending} onPress={resendCode} />
        <TextButton label="Change email" onPress={onChangeEmail} />
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.semiBold, fontSize: 22, letterSpacing: 8 },
});
