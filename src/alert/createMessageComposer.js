import { reduceToGsm, splitIntoChunks } from "~/delivery/smsText";
import { formatZonedTime } from "~/i18n/formatTime";
import { createMapLink } from "~/location/mapLink";

import {
  addTestPrefix,
  composeEmergencyNumbers,
  composeLocationLine,
  composeSenderLine,
  composeUserText,
  joinLines,
  markIfApproximate,
} from "./messageLines";

// Keeps a location update within one GSM-7 part.
const UPDATE_NAME_MAX_LENGTH = 24;

function composeAlertText(alert, delivery, nowMs, t) {
  const { content } = alert;
  const isShort = delivery.isShort && !delivery.usesComposer;
  const shortTextKey =
    alert.trigger === "checkIn" ? "missedCheckInShort" : "shortText";
  return joinLines([
    addTestPrefix(
      isShort ? t(shortTextKey) : composeUserText(content, t),
      alert,
    ),
    composeLocationLine(content, nowMs, t),
    composeSenderLine(content, alert.startedAt, t),
    delivery.hasKeyword && !alert.testMode && content.keyword,
  ]);
}

function composeUpdateText({ content }, { fix, batteryPercent }, nowMs, t) {
  const userName = reduceToGsm(content.userName).slice(
    0,
    UPDATE_NAME_MAX_LENGTH,
  );
  return joinLines([
    markIfApproximate(t("update", { link: createMapLink(fix) }), fix, t),
    composeSenderLine(
      { userName, batteryPercent, language: content.language },
      fix.takenAt,
      t,
    ),
  ]);
}

function composeAllClearText(entry, delivery, nowMs, t) {
  const { userName, language } = entry.content;
  return joinLines([
    addTestPrefix(t("allClear"), entry),
    composeSenderLine({ userName, language }, entry.endedAt, t),
  ]);
}

// The server sends this text hours later, so it gives times and no ages.
function composeScheduledText({ content, deadlineMs }, delivery, nowMs, t) {
  const { fix, language } = content;
  const text = t("scheduled", { time: formatZonedTime(deadlineMs, language) });
  const locationLine = fix
    ? markIfApproximate(
        t("locationAtTime", {
          link: createMapLink(fix),
          time: formatZonedTime(fix.takenAt, language),
        }),
        fix,
        t,
      )
    : composeLocationLine(content, nowMs, t);
  return joinLines([
    composeUserText({ ...content, text }, t),
    locationLine,
    content.userName,
  ]);
}

function composePhotoText({ content, startedAt }, delivery, nowMs, t) {
  return joinLines([
    t("photo", { time: formatZonedTime(startedAt, content.language) }),
    content.userName,
  ]);
}

/** Writes the text of every kind of delivery. The text is composed again at each attempt. */
export function createMessageComposer(i18n) {
  const chunksByContent = new WeakMap();
  const getTranslator = ({ content }) =>
    i18n.getFixedT(content.language, "message");

  function listChunks(alert) {
    if (!chunksByContent.has(alert.content)) {
      chunksByContent.set(
        alert.content,
        splitIntoChunks(composeUserText(alert.content, getTranslator(alert))),
      );
    }
    return chunksByContent.get(alert.content);
  }

  function composeChunkText(alert, { chunkIndex }) {
    const chunks = listChunks(alert);
    const numberPrefix =
      chunks.length > 1 ? `(${chunkIndex + 1}/${chunks.length}) ` : "";
    return addTestPrefix(numberPrefix + chunks[chunkIndex], alert);
  }

  const composerByKind = {
    alert: composeAlertText,
    fullText: composeChunkText,
    location: composeUpdateText,
    allClear: composeAllClearText,
    scheduled: composeScheduledText,
    photo: composePhotoText,
  };

  function composeText(entry, delivery, nowMs) {
    return composerByKind[delivery.kind](
      entry,
      delivery,
      nowMs,
      getTranslator(entry),
    );
  }

  function composeMail(entry, delivery, nowMs) {
    const t = getTranslator(entry);
    const { userName, language } = entry.content;
    const isMissedCheckIn =
      delivery.kind === "scheduled" ||
      (delivery.kind === "alert" && entry.trigger === "checkIn");
    const subjectKey = `subject.${isMissedCheckIn ? "missedCheckIn" : delivery.kind}`;
    const numbers =
      ["alert", "scheduled"].includes(delivery.kind) &&
      composeEmergencyNumbers(entry.content, t);
    const mail = {
      language,
      subject: addTestPrefix(
        t(subjectKey, {
          name: userName,
          context: userName ? "named" : undefined,
        }),
        entry,
      ),
      body: [composeText(entry, delivery, nowMs), numbers]
        .filter(Boolean)
        .join("\n\n"),
    };
    if (delivery.kind === "photo") {
      return {
        ...mail,
        fileName: entry.fileName,
        to: delivery.failedRecipients ?? entry.recipients,
      };
    }
    const sendAt =
      delivery.sendAtMs && new Date(delivery.sendAtMs).toISOString();
    return { ...mail, alertId: entry.id, to: [delivery.destination], sendAt };
  }

  return {
    composeText,
    composeMail,
    countChunks: (alert) => listChunks(alert).length,
  };
}
