import multipart from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished, type Readable } from 'node:stream';
import { z } from 'zod';
import { inOwnScope, type Module } from '../context.ts';
import { invalidField, Refusal } from '../refusals.ts';

const FIELD_BYTES = 256 * 1024;
const MAX_FIELDS = 10;

/** The `file` of an upload's body. It is closed, and gone, with the reply. */
export const UploadedFile = z.any().meta({ type: 'string', format: 'binary' }) as z.ZodType<{
  handle: FileHandle;
  name: string;
}>;

/** The file loses its name before it gets its content, so a process that is killed leaves nothing behind. */
async function spool(content: Readable, reply: FastifyReply): Promise<FileHandle> {
  const path = join(tmpdir(), `upload-${randomUUID()}`);
  const writer = await open(path, 'wx', 0o600);
  try {
    const reader = await open(path).finally(() => unlink(path));
    finished(reply.raw, () => void reader.close());
    await writeFile(writer, content);
    return reader;
  } finally {
    await writer.close();
  }
}

/** Lets a module's routes take multipart bodies, which every other route refuses. */
export const withUploads = (module: Module): Module =>
  inOwnScope(async (app, context) => {
    await app.register(multipart, { limits: { files: 1, fields: MAX_FIELDS, fieldSize: FIELD_BYTES } });
    await module(app, context);
  });

/** A `preValidation` hook that saves a multipart body's file to disk, and presents the parts to the body schema. */
export function receiveUpload(fileBytes: number): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const megabytes = Math.round(fileBytes / 2 ** 20);
  const tooLarge = (): Refusal =>
    new Refusal('file_too_large', { megabytes }, { message: `The file is larger than the limit of ${megabytes} MB` });

  return async (request, reply) => {
    if (!request.isMultipart()) throw invalidField('file', 'Send the file as multipart/form-data');
    if (Number(request.headers['content-length']) > fileBytes + FIELD_BYTES) throw tooLarge();

    const body: Record<string, unknown> = {};
    let file: z.infer<typeof UploadedFile> | undefined;
    try {
      for await (const part of request.parts({ limits: { fileSize: fileBytes } })) {
        if (part.type === 'field') body[part.fieldname] = part.value;
        else if (part.fieldname !== 'file') part.file.resume();
        else {
          const name = (part.filename ?? '').replace(/[\p{Cc}\p{Surrogate}]/gu, '').slice(0, 200);
          file = { handle: await spool(part.file, reply), name };
          if (part.file.truncated) throw tooLarge();
        }
      }
    } catch (thrown) {
      const error = thrown as NodeJS.ErrnoException;
      if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
      // A failed system call, such as a write to a full disk, is not the caller's fault.
      if (error.syscall || error instanceof Refusal) throw error;
      throw invalidField('file', `The upload is not one file with its fields (${error.message})`);
    }
    if (!file) throw invalidField('file', 'Attach a file', { reason: 'required' });
    request.body = { ...body, file };
  };
}
