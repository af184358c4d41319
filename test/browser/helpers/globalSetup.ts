import { startPreviewServer } from './previewServer';

export default async function setUpPreviewServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_ORIGIN = server.origin;
  globalThis.previewServer = server;
}
