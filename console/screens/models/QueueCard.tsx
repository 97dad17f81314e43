import { X } from 'lucide-react';
import { useCallback, type ReactElement } from 'react';
import type { ModelTags } from '#domain/api/models';
import { Button, IconButton } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Badge } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useWords } from '../../utils/strings';
import styles from './Models.module.css';
import { Picture } from './Picture';
import { TagSelects } from './TagSelects';
import type { QueuedPicture, UploadQueue } from './useUploadQueue';

function QueuedTile({ picture, queue }: { picture: QueuedPicture; queue: UploadQueue }): ReactElement {
  const { t } = useWords();
  const { key, file, problem } = picture;
  const busy = queue.sending !== undefined;
  const showFile = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(file);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [file],
  );

  return (
    <li className={styles.tile} aria-label={file.name}>
      <Picture ref={showFile} alt="">
        {queue.sending === key && <Badge>{t('models.queue.uploading')}</Badge>}
      </Picture>
      <div className={styles.fileName}>
        <span title={file.name}>{file.name}</span>
        <IconButton
          icon={X}
          label={t('common.remove', { item: file.name })}
          disabled={busy}
          onClick={() => queue.remove(key)}
        />
      </div>
      <TagSelects
        tags={picture}
        blank={t('models.queue.choose')}
        disabled={busy}
        onChange={(tags) => queue.tag(tags, key)}
      />
      <FieldError>{problem?.()}</FieldError>
    </li>
  );
}

export function QueueCard({ queue }: { queue: UploadQueue }): ReactElement {
  const { t } = useWords();
  const { pictures, sending } = queue;
  const shared = <Tag extends keyof ModelTags>(tag: Tag): QueuedPicture[Tag] | undefined =>
    pictures.every((picture) => picture[tag] === pictures[0]?.[tag]) ? pictures[0]?.[tag] : undefined;

  return (
    <Card title={t('models.queue.title')} description={t('models.queue.description')}>
      {pictures.length > 1 && (
        <div className={styles.filters}>
          <TagSelects
            tags={{ gender: shared('gender'), length: shared('length') }}
            labels="queue.tagAll"
            blank={t('models.queue.choose')}
            disabled={sending !== undefined}
            onChange={queue.tag}
          />
        </div>
      )}
      <ul className={styles.tiles}>
        {pictures.map((picture) => (
          <QueuedTile key={picture.key} picture={picture} queue={queue} />
        ))}
      </ul>
      <div className="row">
        <Button variant="primary" busy={sending !== undefined} onClick={queue.upload}>
          {t('models.queue.upload', { count: pictures.length })}
        </Button>
        {sending !== undefined && pictures.length > 1 && (
          <Button busy={queue.isStopping} onClick={queue.stop}>
            {t('models.queue.stop')}
          </Button>
        )}
      </div>
    </Card>
  );
}
