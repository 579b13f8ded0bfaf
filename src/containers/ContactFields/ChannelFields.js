import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { isSignedIn } from "~/account/isSignedIn";
import { Banner, Card, FieldMessage, Section, SwitchRow } from "~/components";
import { isBlank } from "~/contacts/normalizeInput";
import { useAppStore } from "~/hooks/useAppStore";

import { SirenInstructions } from "./SirenInstructions";

export function ChannelFields({ form, values }) {
  const { t } = useTranslation("contacts");
  const navigation = useNavigation();
  const hasSession = useAppStore("account", isSignedIn);
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const hasPhone = !isBlank(values.phone);
  const hasEmail = !isBlank(values.email);
  const usesSms = hasPhone && values.viaSms;

  function getSwitchProps(name, isAvailable) {
    return {
      title: t(`form.${name}.title`),
      subtitle: t(`form.${name}.${isAvailable ? "available" : "unavailable"}`),
      value: isAvailable && values[name],
      isDisabled: !isAvailable,
      onValueChange: (value) =>
        form.setValue(name, value, {
          shouldDirty: true,
          shouldValidate: isSubmitted,
        }),
    };
  }

  return (
    <>
      {hasEmail && values.viaEmail && !hasSession && (
        <Banner
          tone="warning"
          title={t("emailNeedsSignIn.title")}
          message={t("emailNeedsSignIn.message")}
          action={{
            label: t("common:signIn"),
            onPress: () => navigation.navigate("SignIn"),
          }}
        />
      )}
      <Section title={t("form.channels")}>
        <FieldMessage error={errors.viaSms?.message} />
        <Card>
          <SwitchRow
            icon="message-text-outline"
            {...getSwitchProps("viaSms", hasPhone)}
          />
          <SwitchRow
            icon="email-outline"
            {...getSwitchProps("viaEmail", hasEmail)}
          />
          <SwitchRow
            icon="alarm-light-outline"
            {...getSwitchProps("sirenTrigger", usesSms)}
          />
          {usesSms && values.sirenTrigger && <SirenInstructions />}
        </Card>
      </Section>
    </>
  );
}
