import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar, Card, ListRow, Section } from "~/components";
import { formatDestinations } from "~/contacts/formatPhoneNumber";
import { UserNameField } from "~/containers/UserNameField";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

export function SavedContacts({ contacts }) {
  const { t } = useTranslation("onboarding");
  const { services, stores } = useRuntime();
  const navigation = useNavigation();
  const reportError = useErrorSnackbar(t("common:shareFailed"));

  const shareIntroduction = () =>
    services.sharing.shareText(t("contact.introduction")).catch(reportError);

  return (
    <>
      <Section title={t("contact.saved")}>
        <Card>
          {contacts.map((contact) => (
            <ListRow
              key={contact.id}
              leading={<Avatar name={contact.name} />}
              title={contact.name}
              subtitle={formatDestinations(contact)}
              hint={t("contacts:editHint")}
              onPress={() =>
                navigation.navigate("ContactForm", { contactId: contact.id })
              }
            />
          ))}
          <ListRow
            icon="plus"
            title={t("contact.addAnother")}
            onPress={() => navigation.navigate("ContactForm")}
          />
        </Card>
      </Section>
      {/* Asked only now: above the contact form, it would be mistaken for the contact's name. */}
      <UserNameField
        onChange={(userName) => stores.settings.setState({ userName })}
      />
      <Card>
        <ListRow
          icon="share-variant"
          title={t("contact.share.title")}
          subtitle={t("contact.share.subtitle")}
          onPress={shareIntroduction}
        />
      </Card>
    </>
  );
}
