import type { PhotoSource } from '../DeviceServices';

/** Requires transient user activation. Resolves to null if the user cancels. */
export async function pickImageFile(source: PhotoSource): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari on iOS can garbage-collect a detached input before it dispatches `change`.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return input.files?.[0] ?? null;
}
