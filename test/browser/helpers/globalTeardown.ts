export default async function stopPreviewServer() {
  globalThis.previewServer.stop();
}
