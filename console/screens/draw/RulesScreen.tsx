import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { DrawRules, type OperatorRules } from '#domain/api/draws';
import { ConflictDialog } from '../../components/ConflictDialog';
import { TextArea } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { useDrawsQuery, useSaveRulesMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { useSavedForm } from '../../utils/hooks/useSavedForm';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';
import styles from './Draw.module.css';

const RULES = DrawRules.keyof().options;
const NO_RULES: OperatorRules = { sponsor: '', selectionMethod: '', entryDeadline: '', awardDate: '', version: 0 };

const toValues = (rules: OperatorRules): DrawRules => pick(rules, RULES);

const resolver = resolverOf(DrawRules);

function RulesForm({ saved }: { saved: OperatorRules }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [save] = useSaveRulesMutation();
  const { refetch } = useDrawsQuery();
  const editor = useSavedForm({
    draftKey: 'drawRules',
    saved,
    toValues,
    resolver,
    send: ({ whole, version }) => save({ ...whole, version }).unwrap(),
    loadLatest: async () => (await refetch().unwrap()).rules ?? NO_RULES,
    onSaved: () => toast(t('draw.rules.saved')),
  });
  const { form, conflict } = editor;
  const { errors } = form.formState;

  return (
    <>
      <form className="stack" noValidate onSubmit={editor.save}>
        <div className={styles.rules}>
          {RULES.map((rule) => (
            <TextArea
              key={rule}
              label={t(`draw.rules.fields.${rule}.label`)}
              hint={t(`draw.rules.fields.${rule}.hint`)}
              error={errors[rule]?.message}
              {...form.register(rule)}
            />
          ))}
        </div>
        <Notice title={t('draw.rules.added')}>{t('draw.rules.disclaimer')}</Notice>
        <SaveBar label={t('draw.rules.save')} editor={editor} />
      </form>
      {conflict && (
        <ConflictDialog
          title={t('draw.rules.changed')}
          conflict={conflict}
          labelOf={(rule) => t(`draw.rules.fields.${rule as keyof DrawRules}.label`)}
        />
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
