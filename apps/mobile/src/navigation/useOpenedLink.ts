import { MAX_GROUP_DURATION_MS } from '@escape-room/contract';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import * as z from 'zod';
import type { CacheStorage } from '../device/DeviceServices';
import { useDeviceServices } from '../device/useDeviceServices';
import { readStoredValue } from '../session/readStoredValue';
import { useSession } from '../session/sessionContext';
import { parseMainLink } from './links';

interface OpenedLink {
  /** The URL that the app received last; empty if there is none. */
  url: string;
  /** The URL to show once there is a session: url itself, or one stored before a restart. */
  destinationUrl: string;
}

const PENDING_LINK_KEY = 'pendingLink';
const pendingLinkSchema = z.object({ url: z.string(), expiresAtMs: z.number() });

async function loadOpenedLink(cacheStorage: CacheStorage): Promise<OpenedLink> {
  const url = (await Linking.getInitialURL()) ?? '';
  if (parseMainLink(url)) return { url, destinationUrl: url };
  const pendingLink = await readStoredValue(cacheStorage, PENDING_LINK_KEY, pendingLinkSchema);
  const isPending = pendingLink !== null && pendingLink.expiresAtMs > Date.now();
  return { url, destinationUrl: isPending ? pendingLink.url : '' };
}

/** Keeps a link that was opened while signed out until sign-in. Returns null while it loads. */
export function useOpenedLink(): OpenedLink | null {
  const { cacheStorage } = useDeviceServices();
  const { session, subscribe, getState } = useSession();
  const [link, setLink] = useState<OpenedLink | null>(null);

  useEffect(() => {
    void loadOpenedLink(cacheStorage).then(setLink);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setLink({ url, destinationUrl: url }),
    );
    return () => subscription.remove();
  }, [cacheStorage]);

  useEffect(
    () =>
      subscribe(() => {
        // After a deliberate sign-out, the next account does not inherit the link.
        const endReason = getState()?.endReason;
        if (endReason && endReason !== 'expired') setLink({ url: '', destinationUrl: '' });
      }),
    [subscribe, getState],
  );

  useEffect(() => {
    if (session) {
      void cacheStorage.removeItem(PENDING_LINK_KEY);
    } else if (link && parseMainLink(link.url)) {
      const pendingLink = { url: link.url, expiresAtMs: Date.now() + MAX_GROUP_DURATION_MS };
      void cacheStorage.setItem(PENDING_LINK_KEY, JSON.stringify(pendingLink));
    }
  }, [cacheStorage, session, link]);

  return link;
}
