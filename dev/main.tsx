import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';

const MAX_PHONE_WIDTH = 700;

/** An iframe gives the app a phone-sized window, which is what it measures. */
function showWideLayout(root: HTMLElement): void {
  const template = document.querySelector<HTMLTemplateElement>('#wide-layout')!;
  root.append(template.content.cloneNode(true));
  root.querySelector('iframe')!.src = location.href;
}

function showApp(root: HTMLElement): void {
  const options = parsePreviewOptions(location.search);
  document.documentElement.style.setProperty(
    'text-size-adjust',
    `${options.fontScale * 100}%`,
  );
  createRoot(root).render(<App services={createPreviewServices(options)} />);
}

const rootElement = document.getElementById('root')!;
if (window.innerWidth > MAX_PHONE_WIDTH) {
  showWideLayout(rootElement);
} else {
  showApp(rootElement);
}
