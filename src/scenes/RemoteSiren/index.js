import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";

import {
  Banner,
  Button,
  Card,
  FormTextField,
  IconButton,
  ListRow,
  Screen,
  Section,
  useDiscardGuard,
  useSnackbar,
} from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { createSirenInstructions } from "~/remoteSiren/createSirenInstructions";
import {
  MAX_KEYWORD_LENGTH,
  MIN_KEYWORD_LENGTH,
  sirenKeywordSchema,
} from "~/remoteSiren/sirenKeyword";
import { DEFAULT_SIREN_KEYWORD } from "~/stores/schemas";

import { ReceiverSettings } from "./ReceiverSettings";

const resolver = standardSchemaResolver(
  v.object({ keyword: sirenKeywordSchema }),
);
const KEYWORD_LIMITS = { min: MIN_KEYWORD_LENGTH, max: MAX_KEYWORD_LENGTH };

export function RemoteSiren() {
  const { t } = useTranslation("sound");
  const { services, stores } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const reportError = useErrorSnackbar(t("common:shareFailed"));
  const keyword = useAppStore("settings", (state) => state.sirenKeyword);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver,
    defaultValues: { keyword },
  });
  const typedKeyword = useWatch({ control, name: "keyword" });
  const { discardDialog } = useDiscardGuard(formState.isDirty);
  const isAvailable = useAppStore(
    "device",
    (state) => state.permissions.receiveSms !== "unavailable",
  );
  const unavailableReason = services.background.isAvailable ? "build" : "ios";

  const saveKeyword = handleSubmit((values) => {
    stores.settings.setState({ sirenKeyword: values.keyword });
    reset(values);
    showSnackbar({ message: t("keyword.saved") });
  });

  function fillDefaultKeyword() {
    setValue("keyword", DEFAULT_SIREN_KEYWORD, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Screen
      testID="remote-siren-screen"
      title={t("remote.title")}
      footer={
        formState.isDirty && (
          <Button label={t("keyword.save")} onPress={saveKeyword} />
        )
      }
    >
      {isAvailable ? (
        <ReceiverSettings />
      ) : (
        <Banner
          title={t(`remote.unavailable.${unavailableReason}`)}
          message={t("remote.unavailable.message")}
        />
      )}
      <Section>
        <FormTextField
          control={control}
          name="keyword"
          label={t("keyword.label")}
          helper={t("keyword.helper")}
          formatError={(code) => t(`keyword.errors.${code}`, KEYWORD_LIMITS)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saveKeyword}
          trailing={
            typedKeyword !== DEFAULT_SIREN_KEYWORD && (
              <IconButton
                icon="restore"
                label={t("keyword.restore")}
                onPress={fillDefaultKeyword}
              />
            )
          }
        />
      </Section>
      <Card>
        <ListRow
          icon="share-variant"
          title={t("remote.shareTitle")}
          subtitle={t("remote.shareSubtitle")}
          onPress={() =>
            services.sharing
              .shareText(createSirenInstructions({ keyword, t }))
              .catch(reportError)
          }
        />
      </Card>
      {discardDialog}
    </Screen>
  );
}
