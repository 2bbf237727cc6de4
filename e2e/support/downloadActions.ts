import fs from 'node:fs';

/** The preview turns each saved or shared file into a download. Resolves with its path. */
export async function downloadFile(app, buttonName) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return (await downloadPromise).path();
}

export async function downloadText(app, buttonName) {
  return fs.readFileSync(await downloadFile(app, buttonName), 'utf8');
}

/** Makes saving and sharing reject until the next launch. */
export function failDownloads(app) {
  return app.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('simulated download error');
    };
  });
}
