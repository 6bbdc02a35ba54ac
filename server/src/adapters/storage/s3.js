import {randomUUID} from 'node:crypto';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import {SetupError} from '../../errors.js';

const TIMEOUT_MS = 15_000;

// The wrong region, keys or bucket: nothing that waiting would mend.
const REFUSALS = [301, 400, 401, 403, 404];

function s3Storage(settings) {
  // The SDK's version is pinned, and its notice about later ones would break the JSON log.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    forcePathStyle: true,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  });
  const send = (Command, Key, fields) =>
    client.send(new Command({Bucket: settings.S3_BUCKET, Key, ...fields}), {
      abortSignal: AbortSignal.timeout(TIMEOUT_MS),
    });

  return {
    put: (name, Body) =>
      send(PutObjectCommand, name, {
        Body,
        ContentType: name.endsWith('.webp') ? 'image/webp' : 'image/jpeg',
      }),
    get: name =>
      send(GetObjectCommand, name).then(
        async ({Body}) => Buffer.from(await Body.transformToByteArray()),
        error =>
          error instanceof NoSuchKey ? undefined : Promise.reject(error),
      ),
    remove: name => send(DeleteObjectCommand, name),
  };
}

/** Tries the bucket first. A store that is only down does not keep the rest of the service from starting. */
export async function openS3(settings, log) {
  const storage = s3Storage(settings);
  const name = `start-check-${randomUUID()}`;
  try {
    await storage.put(name, Buffer.from('check'));
    await storage.remove(name);
  } catch (error) {
    if (REFUSALS.includes(error.$metadata?.httpStatusCode)) {
      throw new SetupError(
        `the bucket ${settings.S3_BUCKET} cannot be used (${error.name}: ${error.message}). Check the S3 settings.`,
      );
    }
    log.error({err: error}, 'picture storage is not answering');
  }
  return storage;
}
