import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { MAX_HEADING_FONT_SCALE } from '../src/styles/typography';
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
  const { style } = document.documentElement;
  style.setProperty('--text-scale', `${options.fontScale * 100}%`);
  style.setProperty(
    '--heading-scale',
    `${Math.min(options.fontScale, MAX_HEADING_FONT_SCALE) * 100}%`,
  );
  // On a phone, a touch on the overlay leaves the focus where it is.
  root.addEventListener('mousedown', event => {
    if ((event.target as HTMLElement).dataset.testid === 'double-tap-overlay') {
      event.preventDefault();
    }
  });
  createRoot(root).render(<App services={createPreviewServices(options)} />);
}

const rootElement = document.getElementById('root')!;
if (window.innerWidth > MAX_PHONE_WIDTH) {
  showWideLayout(rootElement);
} else {
  showApp(rootElement);
}
