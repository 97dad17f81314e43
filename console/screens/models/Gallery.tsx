import { SearchX } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { ModelTags, OperatorModel } from '#domain/api/models';
import { Button } from '../../components/Button';
import { FieldError, optionsOf, SelectField } from '../../components/Field';
import { Badge } from '../../components/Notice';
import { EmptyState } from '../../components/Page';
import { useUpdateModelMutation } from '../../store/models';
import { failureMessage } from '../../utils/failure';
import { strings } from '../../utils/strings';
import styles from './Models.module.css';
import { Picture } from './Picture';
import { TagSelects } from './TagSelects';

const { gallery: words, genders, lengths, gender, length } = strings.models;
const STATUS_OPTIONS = optionsOf({ '': words.any, ...words.statuses });
const PAGE = 60;

function ModelTile({ model }: { model: OperatorModel }): ReactElement {
  const [update, { error }] = useUpdateModelMutation();
  const { id, active } = model;
  return (
    <li className={styles.tile} data-active={active}>
      <Picture src={model.imageUrl} alt={words.picture(genders[model.gender], lengths[model.length])}>
        {!active && <Badge tone="warn">{words.statuses.inactive}</Badge>}
      </Picture>
      <TagSelects tags={model} onChange={(tags) => update({ id, ...tags })} />
      <Button onClick={() => update({ id, active: !active })}>{active ? words.deactivate : words.reactivate}</Button>
      <FieldError>{error && `${strings.common.notSaved}. ${failureMessage(error)}`}</FieldError>
    </li>
  );
}

export function Gallery({ models }: { models: OperatorModel[] }): ReactElement {
  const [tags, setTags] = useState<Partial<ModelTags>>({});
  const [status, setStatus] = useState('');
  const [shown, setShown] = useState(PAGE);
  const matching = models.filter(
    (model) =>
      (tags.gender ?? model.gender) === model.gender &&
      (tags.length ?? model.length) === model.length &&
      (!status || model.active === (status === 'active')),
  );

  return (
    <section className="stack" aria-label={words.label}>
      <div className={styles.filters}>
        <TagSelects
          tags={tags}
          labels={{ gender: words.filter(gender), length: words.filter(length) }}
          blank={words.any}
          onChange={(change) => setTags({ ...tags, ...change })}
        />
        <SelectField
          label={words.filter(words.status)}
          options={STATUS_OPTIONS}
          value={status}
          onChange={({ target }) => setStatus(target.value)}
        />
      </div>
      <p className="caption" role="status">
        {words.count(matching.length)}
      </p>
      {matching.length === 0 && <EmptyState icon={SearchX} {...words.noMatch} />}
      <ul className={styles.tiles}>
        {matching.slice(0, shown).map((model) => (
          <ModelTile key={model.id} model={model} />
        ))}
      </ul>
      {matching.length > shown && <Button onClick={() => setShown(shown + PAGE)}>{words.more}</Button>}
    </section>
  );
}
