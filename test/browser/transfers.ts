/** Resolves with the path of the file that the step downloads. */
export const download = async (page, step) => {
  const [file] = await Promise.all([page.waitForEvent('download'), step]);
  return file.path();
};

/** Gives the file to the chooser that the step opens. */
export const upload = async (page, step, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), step]);
  await chooser.setFiles(file);
};
