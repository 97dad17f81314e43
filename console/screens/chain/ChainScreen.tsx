import type { ReactElement } from 'react';
import type { ChainSettings } from '#domain/api/chain';
import { LANGUAGES } from '#domain/languages';
import { ConflictDialog } from '../../components/ConflictDialog';
import { SelectField, TextArea, TextField } from '../../components/Field';
import { Card, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { useChainQuery, useSaveChainMutation } from '../../store/chain';
import { useToast } from '../../store/hooks';
import { formatLanguage } from '../../utils/format';
import { useSavedForm } from '../../utils/hooks/useSavedForm';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';
import { AppCards } from './app/AppCards';
import { ChainForm, chainLabel, toChainValues } from './chainForm';

const PAGES = ['privacy', 'terms', 'support', 'delete-account'] as const;

const resolver = resolverOf(ChainForm);

interface Props {
  saved: ChainSettings;
  loadLatest: () => Promise<ChainSettings>;
}

function SettingsForm({ saved, loadLatest }: Props): ReactElement {
  const { t, language: ownLanguage } = useWords();
  const toast = useToast();
  const [save] = useSaveChainMutation();
  const editor = useSavedForm({
    draftKey: 'chain',
    saved,
    toValues: toChainValues,
    resolver,
    send: ({ changes, version }) => save({ ...changes, version }).unwrap(),
    loadLatest,
    onSaved: () => toast(t('chain.saved')),
  });
  const { form, conflict } = editor;
  const { errors } = form.formState;
  const languageOption = (value: string): string => (value ? formatLanguage(value) : t('chain.customersOwn'));

  return (
    <>
      <form className="stack" noValidate onSubmit={editor.save}>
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
              options={['', ...LANGUAGES].map((value) => ({ value, label: languageOption(value) }))}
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
                  label={chainLabel(`policies.${policy}.${language}`)}
                  hint={t('chain.ownHint')}
                  error={errors.policies?.[policy]?.[language]?.message}
                  {...form.register(`policies.${policy}.${language}`)}
                />
              ))}
            </div>
          ))}
        </Card>
        <SaveBar label={t('chain.save')} editor={editor} />
      </form>
      {conflict && (
        <ConflictDialog
          title={t('chain.changed')}
          conflict={conflict}
          labelOf={chainLabel}
          describe={(values, field) => (field === 'stylistLanguage' ? languageOption(values[field]) : undefined)}
        />
      )}
    </>
  );
}

export function ChainScreen(): ReactElement {
  const { t } = useWords();
  const query = useChainQuery();
  return (
    <Page title={t('common.nav.chain')} description={t('chain.description')}>
      <Remote query={query}>
        {(saved) => <SettingsForm saved={saved} loadLatest={() => query.refetch().unwrap()} />}
      </Remote>
      <AppCards />
    </Page>
  );
}
