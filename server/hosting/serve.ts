import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { Agent } from 'node:https';
import { firebaseImageStore } from '../adapters/firebaseImageStore.ts';
import { firebaseIdentity, withSocketDeadline } from '../adapters/identity.ts';
import { nominatim } from '../adapters/nominatim.ts';
import { buildApp } from '../app.ts';
import { UsageError } from '../cli/usageError.ts';
import { systemClock } from '../clock.ts';
import type { Api, Dependencies } from '../context.ts';
import { withoutQueryValues } from '../db/errors.ts';
import { openPostgres } from '../db/postgres.ts';
import { closeOnExit, refuseAddress } from './lifecycle.ts';
import { tuneHeap } from './memory.ts';
import { PRODUCT } from './product.ts';
import { productionOptions } from './production.ts';
import type { Settings } from './settings.ts';

function refuseDatabase(error: NodeJS.ErrnoException): never {
  const reason = withoutQueryValues(error).message || error.code;
  throw new UsageError(`Cannot use the database that DATABASE_URL names: ${reason}`);
}

/** Runs the product on PostgreSQL and Firebase. Only code, never a setting, can put stand-ins in Firebase's place. */
export async function serve(settings: Settings, standIns?: Pick<Dependencies, 'identity' | 'images'>): Promise<Api> {
  tuneHeap();
  const { DATABASE_URL, DATABASE_POOL_SIZE, HOST, PORT } = settings;
  const database = await openPostgres(DATABASE_URL, { poolSize: DATABASE_POOL_SIZE }).catch(refuseDatabase);
  const firebase = initializeApp({
    projectId: settings.FIREBASE_PROJECT_ID,
    credential: applicationDefault(),
    httpAgent: withSocketDeadline(new Agent()),
  });
  const options = productionOptions(settings);
  const app = await buildApp(
    {
      db: database.db,
      clock: systemClock,
      identity: firebaseIdentity(getAuth(firebase)),
      adminEmails: settings.ADMIN_EMAILS,
      images: firebaseImageStore(firebase, settings.FIREBASE_STORAGE_BUCKET),
      geocoder: nominatim({
        url: settings.NOMINATIM_URL,
        userAgent: `${PRODUCT.name}/${PRODUCT.version} (${settings.NOMINATIM_CONTACT})`,
        countryCodes: settings.NOMINATIM_COUNTRY_CODES ?? [],
      }),
      ...standIns,
    },
    options,
  );
  closeOnExit(app, options.reportCrash, database.close);
  await app.listen({ host: HOST, port: PORT }).catch(refuseAddress(HOST, PORT, 'Change HOST or PORT.'));
  return app;
}
