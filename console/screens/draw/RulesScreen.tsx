import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { DrawRules, type OperatorRules } from '#domain/api/draws';
import { refusalOf } from '#domain/api/failure';
import { TextArea } from '../../components/Field';
import { Badge, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { useDrawsQuery, useSaveRulesMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { useEditor } from '../../utils/hooks/useEditor';
import { mergeEdits } from '../../utils/mergeEdits';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';
import { ConflictDialog } from './ConflictDialog';
import styles from './Draw.module.css';

const RULES = DrawRules.keyof().options;
const NO_RULES: OperatorRules = { sponsor: '', selectionMethod: '', entryDeadline: '', awardDate: '', version: 0 };

const toValues = (rules: OperatorRules): DrawRules => pick(rules, RULES);

function RulesForm({ saved }: { saved: OperatorRules }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [save, { isLoading, error, reset }] = useSaveRulesMutation();
  const { form, base, dirty, rebase } = useEditor({
    draftKey: 'rules',
    saved,
    toValues,
    resolver: resolverOf(DrawRules),
  });
  const { errors } = form.formState;
  const conflict = refusalOf(error, 'rules_changed');
  const { clashes } = mergeEdits(toValues(base), form.getValues(), toValues(saved));

  const saveOver = (latest: OperatorRules): ReturnType<typeof form.handleSubmit> =>
    form.handleSubmit(async (rules) => {
      const { values } = mergeEdits(toValues(base), rules, toValues(latest));
      const { data } = await save({ ...values, version: latest.version });
      if (!data) return;
      rebase(data);
      toast(t('draw.rules.saved'));
    });

  return (
    <>
      <form className="stack" noValidate onSubmit={saveOver(base)}>
        <div className={styles.rules}>
          {RULES.map((rule) => (
            <TextArea
              key={rule}
              label={t(`draw.rules.fields.${rule}.label`)}
              hint={t(`draw.rules.fields.${rule}.hint`)}
              readOnly={isLoading}
              error={errors[rule]?.message}
              {...form.register(rule)}
            />
          ))}
        </div>
        <Notice title={t('draw.rules.added')}>{t('draw.rules.disclaimer')}</Notice>
        <SaveBar
          label={t('draw.rules.save')}
          dirty={dirty}
          busy={isLoading}
          invalid={Object.keys(errors).length > 0}
          error={dirty && !conflict && error}
          onDiscard={() => rebase(saved)}
        />
      </form>
      {conflict && (
        <ConflictDialog
          title={t('draw.rules.changed')}
          confirmLabel={t('draw.rules.merge')}
          by={conflict.values.by}
          onConfirm={saveOver(saved)}
          onCancel={reset}
        >
          {saved.version !== base.version &&
            RULES.filter((rule) => saved[rule] !== base[rule]).map((rule) => (
              <div key={rule} className={styles.theirRule}>
                <strong>{t(`draw.rules.fields.${rule}.label`)}</strong>
                {clashes.includes(rule) ? (
                  <Badge tone="warn">{t('draw.rules.replaced')}</Badge>
                ) : (
                  <Badge>{t('draw.rules.kept')}</Badge>
                )}
                <p>{saved[rule]}</p>
              </div>
            ))}
        </ConflictDialog>
      )}
    </>
  );
}

export function RulesScreen(): ReactElement {
  const { t } = useWords();
  const query = useDrawsQuery();
  return (
    <Page
      title={t('draw.rules.title')}
      description={t('draw.rules.description')}
      back={{ to: '/draw', label: t('common.nav.draw') }}
    >
      <Remote query={query}>{({ rules }) => <RulesForm saved={rules ?? NO_RULES} />}</Remote>
    </Page>
  );
}
