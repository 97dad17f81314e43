import { Images } from 'lucide-react';
import type { ReactElement } from 'react';
import { inMegabytes, MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { FileDrop } from '../../components/FileDrop';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { useModelsQuery } from '../../store/models';
import { useWords } from '../../utils/strings';
import { Gallery } from './Gallery';
import { QueueCard } from './QueueCard';
import { useUploadQueue } from './useUploadQueue';

const { fileBytes, pixels } = MODEL_PICTURE_LIMITS;

export function ModelsScreen(): ReactElement {
  const { t } = useWords();
  const query = useModelsQuery();
  const queue = useUploadQueue();
  const hasQueue = queue.pictures.length > 0;

  return (
    <Page title={t('models.title')} description={t('models.description')}>
      <FileDrop
        title={t('models.drop.title')}
        hint={t('models.drop.hint', { size: inMegabytes(fileBytes), megapixels: pixels / 1e6 })}
        label={t('models.drop.choose')}
        variant={hasQueue ? 'secondary' : 'primary'}
        accept="image/jpeg,image/png,image/webp,image/avif"
        multiple
        onFiles={queue.add}
      />
      {hasQueue && <QueueCard queue={queue} />}
      <Remote
        query={query}
        empty={(models) =>
          models.length === 0 &&
          !hasQueue && (
            <EmptyState
              icon={Images}
              title={t('models.gallery.empty.title')}
              description={t('models.gallery.empty.description')}
            />
          )
        }
      >
        {(models) => models.length > 0 && <Gallery models={models} />}
      </Remote>
    </Page>
  );
}
