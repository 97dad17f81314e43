import { z } from 'zod';

/** `GET /client-config`: what the browser app and the console need before they start. Nothing here is secret. */
export const ClientConfig = z.object({
  firebase: z.object({
    apiKey: z.string(),
    appId: z.string(),
    projectId: z.string(),
    authDomain: z.string(),
    storageBucket: z.string(),
  }),
  /** Origins that stand in for Firebase in the demo. Null in production. */
  emulators: z.object({ authUrl: z.string(), storageUrl: z.string() }).nullable(),
  bugsnag: z.object({ apiKey: z.string(), notifyUrl: z.string().nullable() }).nullable(),
  mapTiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
});
export type ClientConfig = z.infer<typeof ClientConfig>;
