/** Locators by translation key, and the steps that specs share, in the project's language. */
export function createSteps({ page, t }) {
  const getButton = (key) =>
    page.getByRole("button", { name: t(key), exact: true });
  const getField = (key) => page.getByRole("textbox", { name: t(key) });

  async function requestCode(email) {
    await getField("account:emailStep.label").fill(email);
    await getButton("account:emailStep.submit").click();
  }

  const enterCode = (code) => getField("account:codeStep.label").fill(code);

  /** Signs in on the SignIn screen with the code that the real backend mails. Returns the address. */
  async function signIn(inbox) {
    const email = inbox.createAddress();
    await requestCode(email);
    const { text } = await inbox.waitForEmail({ to: email });
    await enterCode(text.match(/\d{6}/)[0]);
    await getField("account:codeStep.label").waitFor({ state: "detached" });
    return email;
  }

  async function sendPhoto() {
    await getButton("photoMail:camera.capture").click();
    await getButton("photoMail:preview.send").click();
  }

  return { getButton, getField, requestCode, enterCode, signIn, sendPhoto };
}
