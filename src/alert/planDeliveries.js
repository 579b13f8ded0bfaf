import {
  createDelivery,
  createFollowUp,
  isDirectSms,
} from "~/delivery/delivery";
import { MAX_MESSAGE_PART_COUNT, prepareSms } from "~/delivery/smsText";

/** Returns the contact's enabled channels, as the fields of a delivery. */
export function listDestinations({ id, name, phone, email, viaSms, viaEmail }) {
  return [
    viaSms && phone && { channel: "sms", destination: phone },
    viaEmail && email && { channel: "email", destination: email },
  ]
    .filter(Boolean)
    .map((fields) => ({ ...fields, contactId: id, contactName: name }));
}

function needsShortText({
  alert,
  smsDeliveries,
  remainingPartCount,
  composer,
  nowMs,
}) {
  if (smsDeliveries.length === 0) return false;
  const hasKeyword = smsDeliveries.some((delivery) => delivery.hasKeyword);
  const countParts = (isShort) =>
    prepareSms(
      composer.composeText(
        alert,
        { kind: "alert", hasKeyword, isShort },
        nowMs,
      ),
    ).partCount;
  const partCount = countParts(false);
  const exceedsBudget =
    partCount > MAX_MESSAGE_PART_COUNT ||
    partCount * smsDeliveries.length > remainingPartCount;
  return exceedsBudget && countParts(true) < partCount;
}

/**
 * Returns the deliveries of an alert. When its texts exceed the SMS budget, each
 * contact first gets a short text with the location, and the full text follows.
 */
export function planDeliveries({
  alert,
  contacts,
  services,
  remainingPartCount,
  composer,
  nowMs,
}) {
  const { createUuid } = services.device;
  const deliveries = contacts.flatMap((contact) =>
    listDestinations(contact).map((fields) =>
      createDelivery({
        id: createUuid(),
        nowMs,
        kind: "alert",
        ...fields,
        ...(fields.channel === "sms" && {
          hasKeyword: contact.sirenTrigger,
          usesComposer: !services.sms.canSendDirectly,
        }),
      }),
    ),
  );
  const smsDeliveries = deliveries.filter(isDirectSms);
  if (
    !needsShortText({
      alert,
      smsDeliveries,
      remainingPartCount,
      composer,
      nowMs,
    })
  )
    return deliveries;

  const chunkCount = composer.countChunks(alert);
  return [
    ...deliveries.map((delivery) =>
      isDirectSms(delivery) ? { ...delivery, isShort: true } : delivery,
    ),
    ...smsDeliveries.map((delivery) =>
      createFollowUp(delivery, {
        id: createUuid(),
        nowMs,
        kind: "fullText",
        chunkIndex: 0,
        chunkCount,
      }),
    ),
  ];
}
