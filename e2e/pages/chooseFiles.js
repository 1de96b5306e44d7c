/** Presses the button that opens a picker, and picks files, each { name, buffer }. */
export const chooseFiles = async (phone, buttonName, files) => {
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles(
    files.map(file => ({ mimeType: 'application/octet-stream', ...file })),
  );
};
