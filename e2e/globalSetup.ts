import { startPreviewServer } from '../scripts/previewServer';

export default async function setUpPreview() {
  const server = await startPreviewServer('development');
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
