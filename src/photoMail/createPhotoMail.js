import { selectEntries } from "~/delivery/createOutbox";
import { createDelivery } from "~/delivery/delivery";
import { logError } from "~/runtime/logError";

const MAX_SENT_RECORD_COUNT = 20;

/**
 * Returns the photo mails from the outbox state, newest first. Each is
 * `{ id, startedAt, fileName, recipients, deliveries: [delivery] }`; `fileName` is
 * null once the server has confirmed the mail and the photo has been deleted.
 */
export const selectPhotoMails = (outboxState) =>
  selectEntries(outboxState, "photoMail");

export function createPhotoMail({ services, stores, i18n, outbox, queue }) {
  function removeFile({ fileName }) {
    if (fileName) services.photos.remove(fileName).catch(logError);
  }

  // The file outlives the 202, because the server can still report a failure that needs a retry.
  function removeSentPhotos() {
    selectPhotoMails(stores.outbox.getState())
      .filter(
        ({ deliveries: [delivery] }) =>
          delivery.state === "sent" && delivery.isConfirmed,
      )
      .forEach((photoMail, index) => {
        removeFile(photoMail);
        if (index >= MAX_SENT_RECORD_COUNT) outbox.removeEntry(photoMail.id);
        else if (photoMail.fileName)
          outbox.updateEntry(photoMail.id, { fileName: null });
      });
  }

  return {
    tasks: [removeSentPhotos],

    /** Queues a file saved by `services.photos.save` for the photo recipients. Returns the entry's id. */
    sendPhoto(fileName) {
      const nowMs = Date.now();
      const id = services.device.createUuid();
      const { photoRecipients, userName } = stores.settings.getState();
      const noContact = {
        contactId: null,
        contactName: null,
        destination: null,
      };
      outbox.addEntry({
        id,
        type: "photoMail",
        startedAt: new Date(nowMs).toISOString(),
        fileName,
        recipients: photoRecipients,
        content: {
          language: i18n.language,
          userName: userName.replace(/\s+/g, " ").trim(),
        },
        deliveries: [
          createDelivery({
            id,
            nowMs,
            kind: "photo",
            channel: "email",
            expiresAtMs: null,
            ...noContact,
          }),
        ],
      });
      return id;
    },

    /** Sends a failed photo again, to the recipients that it did not reach. */
    retryPhoto(id) {
      const [delivery] = outbox.getEntry(id).deliveries;
      if (delivery.state === "failed") queue.requeueDelivery(id, delivery);
    },

    deletePhoto(id) {
      const photoMail = outbox.getEntry(id);
      if (!photoMail) return;
      removeFile(photoMail);
      outbox.removeEntry(id);
    },
  };
}
