import { Images } from 'lucide-react';
import type { ReactElement } from 'react';
import { inMegabytes, MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { FileDrop } from '../../components/FileDrop';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { useModelsQuery } from '../../store/models';
import { strings } from '../../utils/strings';
import { Gallery } from './Gallery';
import { QueueCard } from './QueueCard';
import { useUploadQueue } from './useUploadQueue';

const words = strings.models;
const { fileBytes, pixels } = MODEL_PICTURE_LIMITS;

export function ModelsScreen(): ReactElement {
  const query = useModelsQuery();
  const queue = useUploadQueue();
  const hasQueue = queue.pictures.length > 0;

  return (
    <Page title={words.title} description={words.description}>
      <FileDrop
        title={words.drop.title}
        hint={words.drop.hint(inMegabytes(fileBytes), pixels / 1e6)}
        label={words.drop.choose}
        variant={hasQueue ? 'secondary' : 'primary'}
        accept="image/jpeg,image/png,image/webp,image/avif"
        multiple
        onFiles={queue.add}
      />
      {hasQueue && <QueueCard queue={queue} />}
      <Remote
        query={query}
        empty={(models) => models.length === 0 && !hasQueue && <EmptyState icon={Images} {...words.gallery.empty} />}
      >
        {(models) => models.length > 0 && <Gallery models={models} />}
      </Remote>
    </Page>
  );
}
