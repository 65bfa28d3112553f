import { Readable } from 'node:stream';
import {
  AbortMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  ListMultipartUploadsCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { S3Settings } from '../settings.ts';
import type { BlobStore } from './blob-store.ts';

/** Google's store also refuses to delete what is not there, and an upload may be aborted by two instances. */
function nullIfMissing(error: Error): null {
  if (error.name === 'NoSuchKey' || error.name === 'NoSuchUpload') return null;
  throw error;
}

export async function openS3({
  bucket: Bucket,
  region,
  endpoint,
  credentials,
}: S3Settings): Promise<BlobStore> {
  const client = new S3Client({
    region,
    endpoint,
    credentials,
    // Many other S3 services refuse the checksum headers that the SDK sends by default.
    ...(endpoint && {
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    }),
    // A slow download holds its connection throughout, so the default pool of 50 would stall the rest.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  const locate = (id: string): { Bucket: string; Key: string } => ({ Bucket, Key: `objects/${id}` });

  try {
    await client.send(new HeadBucketCommand({ Bucket }));
  } catch (error) {
    client.destroy();
    throw new Error(
      `The bucket "${Bucket}" cannot be opened. Check that it exists, its region and the keys.`,
      {
        cause: error,
      },
    );
  }

  async function erase(id: string): Promise<void> {
    await client.send(new DeleteObjectCommand(locate(id))).catch(nullIfMissing);
  }

  return {
    async write(id, chunks) {
      // One request up to 5 MiB, and beyond that one part in memory at a time.
      await new Upload({
        client,
        params: { ...locate(id), Body: Readable.from(chunks) },
        queueSize: 1,
      }).done();
    },
    async read(id) {
      const object = await client.send(new GetObjectCommand(locate(id))).catch(nullIfMissing);
      return object && (object.Body as Readable);
    },
    erase,
    async eraseAbandoned(id) {
      await erase(id);
      const { Uploads = [] } = await client.send(
        new ListMultipartUploadsCommand({ Bucket, Prefix: locate(id).Key }),
      );
      for (const { Key, UploadId } of Uploads) {
        await client.send(new AbortMultipartUploadCommand({ Bucket, Key, UploadId })).catch(nullIfMissing);
      }
    },
    close: () => Promise.resolve(client.destroy()),
  };
}
