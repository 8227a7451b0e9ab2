import { createRoot } from 'react-dom/client';
import iconUrl from '../assets/icon.svg';
import { App } from '../src/App';
import type { DeviceServices } from '../src/device/DeviceServices';
import './page.css';

export function readMetaContent(name: string): string {
  return document.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content ?? '';
}

/** Screen readers choose their voice from the document's language. */
function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function mountApp(deviceServices: DeviceServices, apiUrl: string): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('index.html has no element with id "root"');
  createRoot(rootElement).render(
    <>
      <link rel="icon" href={iconUrl} />
      <App
        deviceServices={deviceServices}
        apiUrl={apiUrl}
        basePath={import.meta.env.BASE_URL}
        onLanguageChange={setDocumentLanguage}
      />
    </>,
  );
}
