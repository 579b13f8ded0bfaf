import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "~/hooks/useRuntime";

import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

/** Asks for the email address, then for the code. It fills the height that its parent leaves. */
export function SignInForm({ onSignedIn }) {
  const { i18n } = useTranslation();
  const { api, stores } = useRuntime();
  const [email, setEmail] = useState(stores.account.getState().email ?? "");
  const [codeSentAtMs, setCodeSentAtMs] = useState(null);

  async function requestCode(address) {
    await api.requestCode({ email: address, language: i18n.language });
    setEmail(address);
    setCodeSentAtMs(Date.now());
  }

  if (codeSentAtMs === null) {
    return <EmailStep initialEmail={email} onRequestCode={requestCode} />;
  }
  return (
    <CodeStep
      email={email}
      codeSentAtMs={codeSentAtMs}
      onRequestCode={requestCode}
      onChangeEmail={() => setCodeSentAtMs(null)}
      onSignedIn={onSignedIn}
    />
  );
}
