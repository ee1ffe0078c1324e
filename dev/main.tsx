import { createRoot, type Root } from 'react-dom/client';
import { App } from '../App';
import { createBrowserServices } from './browserServices';
import { loadFonts } from './fonts';
import { PreviewControls } from './PreviewControls';
import { parsePreviewOptions } from './previewOptions';
import { simulateWindowMetrics } from './windowMetrics';

function createRootById(elementId: string): Root {
  return createRoot(document.getElementById(elementId) as HTMLElement);
}

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  await loadFonts();
  simulateWindowMetrics(options.fontScale);
  createRootById('controls').render(<PreviewControls options={options} />);
  createRootById('app').render(
    <App services={createBrowserServices(options)} />,
  );
}

startPreview().catch((error: Error) => {
  document.body.textContent = error.message;
});
