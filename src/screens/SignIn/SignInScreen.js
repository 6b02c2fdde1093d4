import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** @param {{ link: { email: string, code: string } | null }} props What the mail's link carried. */
export function SignInScreen({ link }) {
  const [{ email, code, asksForCode }, setStep] = useState({
    email: link?.email ?? '',
    code: link?.code ?? '',
    // An invitation's link carries no code, and none has been sent.
    asksForCode: Boolean(link?.code),
  });
  if (asksForCode) {
    const back = () => setStep({ email, code: '', asksForCode: false });
    return <CodeStep email={email} linkCode={code} onBack={back} />;
  }
  return (
    <EmailStep
      email={email}
      onContinue={(entered) => setStep({ email: entered, code: '', asksForCode: true })}
    />
  );
}
