import { useEffect, useState } from 'react';

import CodeStep from '../components/account/CodeStep';
import EmailStep from '../components/account/EmailStep';
import { useSession } from '../hooks/useSession';

export default function SignInScreen({ navigation }) {
  const session = useSession();
  const [codeRequest, setCodeRequest] = useState({ email: session.email ?? '', sentAtMs: null });
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  useEffect(() => {
    if (session.status === 'signed_in') navigation.popTo('AccountOverview');
  }, [navigation, session.status]);

  function openCodeStep(nextCodeRequest) {
    setCodeRequest(nextCodeRequest);
    setIsEnteringCode(true);
  }

  if (!isEnteringCode) {
    return <EmailStep initialEmail={codeRequest.email} onContinue={openCodeStep} />;
  }
  return (
    <CodeStep
      {...codeRequest}
      onResent={(sentAtMs) => setCodeRequest({ ...codeRequest, sentAtMs })}
      onChangeEmail={() => setIsEnteringCode(false)}
    />
  );
}
