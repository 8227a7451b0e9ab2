import type { Dependencies } from '../../dependencies';
import { PUBLIC_ROUTE } from '../../pages/publicRoute';
import type { Feature } from '../Feature';
import { createOpenApiDocument } from './createOpenApiDocument';

export function createOpenApiFeature({ config }: Dependencies<'config'>): Feature {
  let document: object | undefined;
  return {
    registerRoutes(server) {
      server.get(
        '/openapi.json',
        PUBLIC_ROUTE,
        () => (document ??= createOpenApiDocument(config.publicUrl)),
      );
    },
  };
}
