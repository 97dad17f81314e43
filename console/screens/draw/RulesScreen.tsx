import type { ReactElement } from 'react';
import { z } from 'zod';
import { requiredLocalized } from '#domain/api/common';
import type { OperatorRules } from '#domain/api/draws';
import { ruleOf } from '#domain/draw';
import { LIMITS } from '#domain/limits';
import { inEveryLanguage, namesOf, type Localized } from '#domain/localized';
import { DRAW_RULES, type DrawRule } from '#domain/vocabulary';
import { ConflictDialog } from '../../components/ConflictDialog';
import { LocalizedFields, localizedLabel } from '../../components/LocalizedFields';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { useDrawsQuery, useSaveRulesMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { useSavedForm } from '../../utils/hooks/useSavedForm';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';

const resolver = resolverOf(z.record(z.enum(DRAW_RULES), requiredLocalized(LIMITS.ruleLength)));

const toValues = (rules: OperatorRules | null): Record<DrawRule, Localized> =>
  Object.fromEntries(
    DRAW_RULES.map((rule) => [rule, inEveryLanguage(rules ? namesOf(ruleOf(rules, rule)) : {})]),
  ) as Record<DrawRule, Localized>;

function RulesForm({ saved }: { saved: OperatorRules | null }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [save] = useSaveRulesMutation();
  const { refetch } = useDrawsQuery();
  const editor = useSavedForm({
    draftKey: 'drawRules',
    saved,
    toValues,
    resolver,
    send: ({ changes, version }) => save({ texts: changes, version }).unwrap(),
    loadLatest: async () => (await refetch().unwrap()).rules,
    onSaved: () => toast(t('draw.rules.saved')),
  });
  const { form, conflict } = editor;
  const labelOf = (rule: DrawRule): string => t(`draw.rules.fields.${rule}.label`);

  return (
    <>
      <form className="stack" noValidate onSubmit={editor.save}>
        {DRAW_RULES.map((rule) => (
          <div key={rule} className="fields">
            <LocalizedFields
              form={form}
              name={rule}
              label={labelOf(rule)}
              hint={t(`draw.rules.fields.${rule}.hint`)}
              rows={2}
            />
          </div>
        ))}
        <Notice title={t('draw.rules.added')}>{t('draw.rules.disclaimer')}</Notice>
        <SaveBar label={t('draw.rules.save')} editor={editor} />
      </form>
      {conflict && (
        <ConflictDialog
          title={t('draw.rules.changed')}
          conflict={conflict}
          labelOf={(field) => localizedLabel(labelOf(field.split('.')[0] as DrawRule), field)}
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
      <Remote query={query}>{({ rules }) => <RulesForm saved={rules} />}</Remote>
    </Page>
  );
}
