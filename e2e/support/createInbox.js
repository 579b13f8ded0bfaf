import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { INBOX_URL } from "./environment";

/** Reads the mail that the real backend sent. Tests share it, so each uses its own addresses. */
export function createInbox(request) {
  async function getEmails(address) {
    const response = await request.get(`${INBOX_URL}/email`);
    return (await response.json()).filter(({ envelope }) =>
      envelope.to.some((recipient) => recipient.address === address),
    );
  }

  async function waitForEmail({ to, subject = /./ }) {
    const findEmail = async () =>
      (await getEmails(to)).findLast((email) => subject.test(email.subject));
    await expect.poll(findEmail, `an email to ${to}`).toBeDefined();
    return findEmail();
  }

  return {
    getEmails,
    waitForEmail,
    createAddress: () => `user-${randomUUID().slice(0, 8)}@example.com`,
  };
}
