export function createFakeSharing(phone) {
  return {
    shareText: (text) => phone.addRecord("sharedTexts", text),
    copyText: (text) => phone.addRecord("copiedTexts", text),
    openUrl: (url) => phone.addRecord("openedUrls", url),
  };
}
