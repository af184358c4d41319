import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { PhoneFrame } from './PhoneFrame';
import { createBrowserServices } from './services/createBrowserServices';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const DESKTOP_MEDIA_QUERY = '(min-width: 1000px) and (pointer: fine)';

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  if (window.matchMedia(DESKTOP_MEDIA_QUERY).matches) {
    root.render(<PhoneFrame />);
    return;
  }
  suppressClickAfterDrag();
  // A phone has its fonts before the first frame.
  const fontLoads = Array.from(document.fonts, font => font.load());
  const services = await createBrowserServices(new URLSearchParams(window.location.search));
  await Promise.all(fontLoads);
  root.render(<App services={services} />);
}

startPreview();
