import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components";
import { useNow } from "~/hooks/useNow";

const RESEND_DELAY_SEC = 30;

export function ResendButton({ codeSentAtMs, onResend }) {
  const { t } = useTranslation("account");
  const [isSending, setIsSending] = useState(false);
  const elapsedMs = Math.max(0, useNow(1000) - codeSentAtMs);
  const remainingSec = RESEND_DELAY_SEC - Math.floor(elapsedMs / 1000);

  async function resendCode() {
    setIsSending(true);
    await onResend();
    setIsSending(false);
  }

  return (
    <Button
      variant="text"
      size="compact"
      label={
        remainingSec > 0
          ? t("codeStep.resendIn", { remainingSec })
          : t("codeStep.resend")
      }
      isDisabled={remainingSec > 0}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
