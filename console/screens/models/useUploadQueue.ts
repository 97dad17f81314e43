import uniqueId from 'lodash/uniqueId';
import { useEffect, useState } from 'react';
import type { ModelTags } from '#domain/api/models';
import { inMegabytes, MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { useToast } from '../../store/hooks';
import { useUploadModelMutation } from '../../store/models';
import { drafts } from '../../utils/drafts';
import { failureMessage } from '../../utils/failure';
import { strings } from '../../utils/strings';

const words = strings.models.queue;
const DRAFT_KEY = 'models';
const { fileBytes } = MODEL_PICTURE_LIMITS;

export interface QueuedPicture extends Partial<ModelTags> {
  key: string;
  file: File;
  problem?: string;
}

export interface UploadQueue {
  pictures: QueuedPicture[];
  /** The key of the picture that is on its way. */
  sending?: string;
  add(files: File[]): void;
  /** With no key, tags them all. */
  tag(tags: Partial<ModelTags>, key?: string): void;
  remove(key: string): void;
  upload(): Promise<void>;
}

const sizeProblem = (file: File): string | undefined =>
  file.size > fileBytes ? words.tooLarge(inMegabytes(fileBytes)) : undefined;

/** Pictures leave the queue as they are stored. One that fails stays, with its reason, and holds up no other. */
export function useUploadQueue(): UploadQueue {
  const [pictures, setPictures] = useState<QueuedPicture[]>([]);
  const [sending, setSending] = useState<string>();
  const [uploadModel] = useUploadModelMutation();
  const toast = useToast();

  // Files cannot be kept as a draft, but an empty one still makes the console ask before they are left behind.
  const isWaiting = pictures.length > 0;
  useEffect(() => {
    if (!isWaiting) return undefined;
    drafts.write(DRAFT_KEY, 'null');
    return () => drafts.remove(DRAFT_KEY);
  }, [isWaiting]);

  const amend = (change: Partial<QueuedPicture>, key?: string): void =>
    setPictures((all) => all.map((picture) => (!key || picture.key === key ? { ...picture, ...change } : picture)));
  const remove = (key: string): void => setPictures((all) => all.filter((picture) => picture.key !== key));

  async function send({ file, gender, length }: QueuedPicture): Promise<string | undefined> {
    if (sizeProblem(file)) return sizeProblem(file);
    if (!gender || !length) return words.untagged;
    const { error } = await uploadModel({ file, gender, length });
    return error && failureMessage(error);
  }

  async function upload(): Promise<void> {
    let stored = 0;
    for (const picture of pictures) {
      setSending(picture.key);
      const problem = await send(picture);
      if (problem) {
        amend({ problem }, picture.key);
      } else {
        stored += 1;
        remove(picture.key);
      }
    }
    setSending(undefined);
    if (stored > 0) toast(words.uploaded(stored));
  }

  return {
    pictures,
    sending,
    add(files) {
      const added = files.map((file) => ({ key: uniqueId(), file, problem: sizeProblem(file) }));
      setPictures((all) => [...all, ...added]);
    },
    tag: (tags, key) => amend({ ...tags, problem: undefined }, key),
    remove,
    upload,
  };
}
