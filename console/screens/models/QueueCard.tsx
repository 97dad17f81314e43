import { X } from 'lucide-react';
import { useCallback, type ReactElement } from 'react';
import type { ModelTags } from '#domain/api/models';
import { Button, IconButton } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Badge } from '../../components/Notice';
import { Card } from '../../components/Page';
import { strings } from '../../utils/strings';
import styles from './Models.module.css';
import { Picture } from './Picture';
import { TagSelects } from './TagSelects';
import type { QueuedPicture, UploadQueue } from './useUploadQueue';

const words = strings.models.queue;

function QueuedTile({ picture, queue }: { picture: QueuedPicture; queue: UploadQueue }): ReactElement {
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
        {queue.sending === key && <Badge>{words.uploading}</Badge>}
      </Picture>
      <div className={styles.fileName}>
        <span title={file.name}>{file.name}</span>
        <IconButton
          icon={X}
          label={strings.common.remove(file.name)}
          disabled={busy}
          onClick={() => queue.remove(key)}
        />
      </div>
      <TagSelects tags={picture} blank={words.choose} disabled={busy} onChange={(tags) => queue.tag(tags, key)} />
      <FieldError>{problem}</FieldError>
    </li>
  );
}

export function QueueCard({ queue }: { queue: UploadQueue }): ReactElement {
  const { pictures, sending } = queue;
  const shared = <Tag extends keyof ModelTags>(tag: Tag): QueuedPicture[Tag] | undefined =>
    pictures.every((picture) => picture[tag] === pictures[0]?.[tag]) ? pictures[0]?.[tag] : undefined;

  return (
    <Card title={words.title} description={words.description}>
      {pictures.length > 1 && (
        <div className={styles.filters}>
          <TagSelects
            tags={{ gender: shared('gender'), length: shared('length') }}
            labels={{ gender: words.allGenders, length: words.allLengths }}
            blank={words.choose}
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
          {words.upload(pictures.length)}
        </Button>
      </div>
    </Card>
  );
}
