import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { DrawRules } from '#domain/api/draws';
import { DRAW_DISCLAIMER } from '#domain/draw';
import { TextArea } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { useDrawsQuery, useSaveRulesMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { useEditor } from '../../utils/hooks/useEditor';
import { strings } from '../../utils/strings';
import styles from './Draw.module.css';

const words = strings.draw.rules;
const NO_RULES: DrawRules = { sponsor: '', selectionMethod: '', entryDeadline: '', awardDate: '' };

function RulesForm({ saved }: { saved: DrawRules }): ReactElement {
  const toast = useToast();
  const [save, { isLoading, error }] = useSaveRulesMutation();
  const { form, base, dirty, rebase } = useEditor({
    draftKey: 'rules',
    saved,
    toValues: (rules) => rules,
    resolver: zodResolver(DrawRules),
  });
  const { errors } = form.formState;

  const submit = form.handleSubmit(async (rules) => {
    const { data } = await save(rules);
    if (!data) return;
    rebase(data);
    toast(words.saved);
  });

  return (
    <form className="stack" noValidate onSubmit={submit}>
      <div className={styles.rules}>
        {DrawRules.keyof().options.map((rule) => (
          <TextArea
            key={rule}
            {...words.fields[rule]}
            readOnly={isLoading}
            error={errors[rule]?.message}
            {...form.register(rule)}
          />
        ))}
      </div>
      <Notice title={words.added}>{DRAW_DISCLAIMER}</Notice>
      <SaveBar
        label={words.save}
        dirty={dirty}
        busy={isLoading}
        invalid={Object.keys(errors).length > 0}
        error={dirty && error}
        onDiscard={() => rebase(base)}
      />
    </form>
  );
}

export function RulesScreen(): ReactElement {
  const query = useDrawsQuery();
  return (
    <Page title={words.title} description={words.description} back={{ to: '/draw', label: strings.common.nav.draw }}>
      <Remote query={query}>{({ rules }) => <RulesForm saved={rules ?? NO_RULES} />}</Remote>
    </Page>
  );
}
