import { SearchX, Undo2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { ModelTags, ModelUpdate, OperatorModel } from '#domain/api/models';
import { Button } from '../../components/Button';
import { FieldError, SelectField } from '../../components/Field';
import { Badge } from '../../components/Notice';
import { EmptyState } from '../../components/Page';
import { failureMessage, isUnconfirmed } from '../../utils/failure';
import { useWords } from '../../utils/strings';
import styles from './Models.module.css';
import { Picture } from './Picture';
import { TagSelects } from './TagSelects';
import { useModelChanges } from './useModelChanges';

const STATUSES = ['active', 'inactive'] as const;
const PAGE = 60;

function ModelTile({ saved, onChange }: { saved: OperatorModel; onChange: () => void }): ReactElement {
  const { t } = useWords();
  const { shown: model, error, change: send } = useModelChanges(saved);
  const { active } = model;
  const [wasActive] = useState(active);
  const change = (changes: ModelUpdate): void => {
    onChange();
    void send(changes);
  };
  const tags = { gender: t(`models.genders.${model.gender}`), length: t(`models.lengths.${model.length}`) };
  const reason = failureMessage(error);
  const undoes = wasActive && !active;

  return (
    <li className={styles.tile} data-active={active}>
      <Picture src={model.imageUrl} alt={t('models.gallery.picture', tags)}>
        {!active && <Badge tone="warn">{t('models.gallery.statuses.inactive')}</Badge>}
      </Picture>
      <TagSelects tags={model} onChange={change} />
      <Button icon={undoes ? Undo2 : undefined} onClick={() => change({ active: !active })}>
        {t(undoes ? 'common.undo' : `models.gallery.${active ? 'deactivate' : 'reactivate'}`)}
      </Button>
      <FieldError>
        {Boolean(error) && (isUnconfirmed(error) ? reason : t('models.gallery.notSaved', { reason }))}
      </FieldError>
    </li>
  );
}

type Filters = Partial<ModelTags> & { status?: string };

export function Gallery({ models }: { models: OperatorModel[] }): ReactElement {
  const { t } = useWords();
  const [filters, setFilters] = useState<Filters>({});
  // A changed model keeps its place until the filters change, so that its undo or its failure can be seen.
  const [changedIds, setChangedIds] = useState<string[]>([]);
  const [shown, setShown] = useState(PAGE);
  const filter = (change: Filters): void => {
    setFilters({ ...filters, ...change });
    setChangedIds([]);
  };
  const matches = ({ gender, length, active }: OperatorModel): boolean =>
    (filters.gender ?? gender) === gender &&
    (filters.length ?? length) === length &&
    (!filters.status || active === (filters.status === 'active'));
  const listed = models.filter((model) => matches(model) || changedIds.includes(model.id));
  const any = t('models.gallery.any');

  return (
    <section className="stack" aria-label={t('models.title')}>
      <div className={styles.filters}>
        <TagSelects tags={filters} labels="gallery.filter" blank={any} onChange={filter} />
        <SelectField
          label={t('models.gallery.filter.status')}
          options={[
            { value: '', label: any },
            ...STATUSES.map((value) => ({ value, label: t(`models.gallery.statuses.${value}`) })),
          ]}
          value={filters.status ?? ''}
          onChange={({ target }) => filter({ status: target.value })}
        />
      </div>
      <p className="caption" role="status">
        {t('models.gallery.count', { count: listed.filter(matches).length })}
      </p>
      {listed.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('models.gallery.noMatch.title')}
          description={t('models.gallery.noMatch.description')}
        />
      )}
      <ul className={styles.tiles}>
        {listed.slice(0, shown).map((model) => (
          <ModelTile key={model.id} saved={model} onChange={() => setChangedIds([...changedIds, model.id])} />
        ))}
      </ul>
      {listed.length > shown && <Button onClick={() => setShown(shown + PAGE)}>{t('models.gallery.more')}</Button>}
    </section>
  );
}
