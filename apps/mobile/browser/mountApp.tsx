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

/** react-native-web lets the space bar press only elements with the button role. */
function pressControlOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role="checkbox"], [role="radio"], [role="tab"]')) return;
  event.preventDefault();
  target.click();
}

export function mountApp(deviceServices: DeviceServices, apiUrl: string): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('index.html has no element with id "root"');
  document.addEventListener('keydown', pressControlOnSpace);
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
