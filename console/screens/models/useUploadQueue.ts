import { useEffect, useRef, useState } from 'react';
import { refusalOf } from '#domain/api/failure';
import type { ModelTags } from '#domain/api/models';
import { inMegabytes, MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { useToast } from '../../store/hooks';
import { useUploadModelMutation } from '../../store/models';
import { failureMessage } from '../../utils/failure';
import { useAskBeforeLeaving } from '../../utils/hooks/useAskBeforeLeaving';
import { t } from '../../utils/strings';

const { fileBytes } = MODEL_PICTURE_LIMITS;

/** Worded when it is shown, so that it follows a change of language. */
type Problem = () => string;

export interface QueuedPicture extends Partial<ModelTags> {
  key: string;
  file: File;
  problem?: Problem;
}

export interface UploadQueue {
  pictures: QueuedPicture[];
  /** The key of the picture that is on its way. */
  sending?: string;
  isStopping: boolean;
  add(files: File[]): void;
  /** With no key, tags them all. */
  tag(tags: Partial<ModelTags>, key?: string): void;
  remove(key: string): void;
  upload(): Promise<void>;
  /** The picture that is on its way still arrives. The rest stay in the queue. */
  stop(): void;
}

const sizeProblem = (file: File): Problem | undefined =>
  file.size > fileBytes ? () => t('models.queue.tooLarge', { size: inMegabytes(fileBytes) }) : undefined;

/** Pictures leave the queue as they are stored. One that fails stays, with its reason, and holds up no other. */
export function useUploadQueue(): UploadQueue {
  const [pictures, setPictures] = useState<QueuedPicture[]>([]);
  const [sending, setSending] = useState<string>();
  const [uploadModel] = useUploadModelMutation();
  const toast = useToast();
  const [isStopping, setStopping] = useState(false);
  const run = useRef<AbortController>(null);
  // Leaving the page discards the queue, so the rest must not go live.
  useEffect(() => () => run.current?.abort(), []);

  useAskBeforeLeaving('pictures', pictures.length > 0);

  const amend = (change: Partial<QueuedPicture>, key?: string): void =>
    setPictures((all) => all.map((picture) => (!key || picture.key === key ? { ...picture, ...change } : picture)));
  const remove = (key: string): void => setPictures((all) => all.filter((picture) => picture.key !== key));

  async function send({ key, file, gender, length }: QueuedPicture): Promise<Problem | undefined> {
    if (sizeProblem(file)) return sizeProblem(file);
    if (!gender || !length) return () => t('models.queue.untagged');
    const { error } = await uploadModel({ key, file, gender, length });
    if (refusalOf(error, 'idempotency_key_reused')) return () => t('models.queue.alreadyAdded');
    return error && (() => failureMessage(error));
  }

  async function upload(): Promise<void> {
    const { signal } = (run.current = new AbortController());
    let stored = 0;
    for (const picture of pictures) {
      if (signal.aborted) break;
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
    setStopping(false);
    if (stored > 0) toast(t('models.queue.uploaded', { count: stored }));
  }

  return {
    pictures,
    sending,
    isStopping,
    add(files) {
      const added = files.map((file) => ({ key: crypto.randomUUID(), file, problem: sizeProblem(file) }));
      setPictures((all) => [...all, ...added]);
    },
    tag: (tags, key) => amend({ ...tags, problem: undefined }, key),
    remove,
    upload,
    stop() {
      run.current?.abort();
      setStopping(true);
    },
  };
}
