import multipart, { type MultipartValue } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../context.ts';
import { invalidField, Refusal } from '../refusals.ts';

const FIELD_BYTES = 256 * 1024;
const MAX_FIELDS = 10;

/** The `file` of an upload's body. In the handler it is the path of a temporary file that goes with the reply. */
export const UploadedFile = z.string().meta({ format: 'binary' });

export async function acceptUploads(app: Api): Promise<void> {
  await app.register(multipart, { limits: { files: 1, fields: MAX_FIELDS, fieldSize: FIELD_BYTES } });
}

/** A `preValidation` hook that saves a multipart body's file to disk, and presents the parts to the body schema. */
export function receiveUpload(fileBytes: number): (request: FastifyRequest) => Promise<void> {
  const megabytes = Math.round(fileBytes / 2 ** 20);
  const tooLarge = (): Refusal =>
    new Refusal('file_too_large', { megabytes }, { message: `The file is larger than the limit of ${megabytes} MB` });

  return async (request) => {
    if (!request.isMultipart()) throw invalidField('file', 'Send the file as multipart/form-data');
    if (Number(request.headers['content-length']) > fileBytes + FIELD_BYTES) throw tooLarge();

    const { files, values } = await request.saveRequestFiles({ limits: { fileSize: fileBytes } }).catch((error) => {
      if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
      // A failed system call, such as a write to a full disk, is not the caller's fault.
      throw error.syscall
        ? error
        : invalidField('file', `The upload is not one file with its fields (${error.message})`);
    });
    const file = files.find(({ fieldname }) => fieldname === 'file');
    if (!file) throw invalidField('file', 'Attach a file', { reason: 'required' });
    if (file.file.truncated) throw tooLarge();

    const fields = Object.entries(values).map(([name, part]) => [name, (part as MultipartValue).value]);
    request.body = { ...Object.fromEntries(fields), file: file.filepath };
  };
}
