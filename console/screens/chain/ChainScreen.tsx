import { useState, type ReactElement } from 'react';
import type { ChainSettings } from '#domain/api/chain';
import { refusalOf } from '#domain/api/failure';
import { LANGUAGES } from '#domain/languages';
import { SelectField, TextArea, TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Card, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { useChainQuery, useSaveChainMutation } from '../../store/chain';
import { useToast } from '../../store/hooks';
import { formatLanguage } from '../../utils/format';
import { useEditor } from '../../utils/hooks/useEditor';
import { mergeEdits } from '../../utils/mergeEdits';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';
import { ChainForm, toChainValues } from './chainForm';

const PAGES = ['privacy', 'terms', 'support', 'delete-account'] as const;

interface Props {
  saved: ChainSettings;
  loadLatest: () => Promise<ChainSettings | undefined>;
}

function SettingsForm({ saved, loadLatest }: Props): ReactElement {
  const { t, language: ownLanguage } = useWords();
  const toast = useToast();
  const [save, { error, reset }] = useSaveChainMutation();
  const [isMerged, setMerged] = useState(false);
  const { form, base, dirty, rebase } = useEditor({
    draftKey: 'chain',
    saved,
    toValues: toChainValues,
    resolver: resolverOf(ChainForm),
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (settings) => {
    setMerged(false);
    const sent = structuredClone(form.getValues());
    const { data, error: failure } = await save({ ...settings, version: base.version });
    if (data) {
      rebase(data, mergeEdits(sent, form.getValues(), toChainValues(data)).values);
      return toast(t('chain.saved'));
    }
    const theirs = refusalOf(failure)?.code === 'chain_changed' && (await loadLatest());
    if (!theirs) return;
    reset();
    rebase(theirs, mergeEdits(toChainValues(base), form.getValues(), toChainValues(theirs)).values);
    setMerged(true);
  });

  return (
    <form className="stack" noValidate onSubmit={submit}>
      {isMerged && dirty && <Notice tone="bad">{t('chain.merged')}</Notice>}
      <Card title={t('chain.details')}>
        <div className="fields">
          <TextField
            label={t('chain.name')}
            hint={t('chain.nameHint')}
            error={errors.name?.message}
            {...form.register('name')}
          />
          <TextField
            label={t('chain.supportContact')}
            hint={t('chain.supportHint')}
            error={errors.supportContact?.message}
            {...form.register('supportContact')}
          />
        </div>
        <div className="fields">
          <SelectField
            label={t('chain.stylistLanguage')}
            hint={t('chain.stylistHint')}
            options={[
              { value: '', label: t('chain.customersOwn') },
              ...LANGUAGES.map((value) => ({ value, label: formatLanguage(value) })),
            ]}
            {...form.register('stylistLanguage')}
          />
          <TextField
            label={t('chain.minutesPerCut')}
            hint={t('chain.minutesHint')}
            inputMode="numeric"
            error={errors.minutesPerCut?.message}
            {...form.register('minutesPerCut')}
          />
        </div>
      </Card>
      <Card title={t('chain.pages')} description={t('chain.pagesHint')}>
        <p className="row">
          {PAGES.map((page) => (
            <a key={page} href={`/${page}?lang=${ownLanguage}`} target="_blank" rel="noreferrer">
              {t(`chain.page.${page}`)}
            </a>
          ))}
        </p>
        {(['privacy', 'terms'] as const).map((policy) => (
          <div key={policy} className="fields">
            {LANGUAGES.map((language) => (
              <TextArea
                key={language}
                rows={6}
                lang={language}
                label={t(`chain.own.${policy}`, { language: formatLanguage(language) })}
                hint={t('chain.ownHint')}
                error={errors.policies?.[policy]?.[language]?.message}
                {...form.register(`policies.${policy}.${language}`)}
              />
            ))}
          </div>
        ))}
      </Card>
      <SaveBar
        label={t('chain.save')}
        dirty={dirty}
        busy={isSubmitting}
        invalid={Object.keys(errors).length > 0}
        error={dirty && error}
        onDiscard={() => rebase(base)}
      />
    </form>
  );
}

export function ChainScreen(): ReactElement {
  const { t } = useWords();
  const query = useChainQuery();
  const loadLatest = (): Promise<ChainSettings | undefined> =>
    query
      .refetch()
      .unwrap()
      .catch(() => undefined);
  return (
    <Page title={t('common.nav.chain')} description={t('chain.description')}>
      <Remote query={query}>{(saved) => <SettingsForm saved={saved} loadLatest={loadLatest} />}</Remote>
    </Page>
  );
}
