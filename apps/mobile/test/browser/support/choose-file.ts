import { button } from './locators';

/** Hands Import a file whose name and type tell nothing. */
export async function chooseFile(page, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose files').click(),
  ]);
  await chooser.setFiles({
    name: 'attachment',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
