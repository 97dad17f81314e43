import { useEffect, useMemo, type ClipboardEvent, type ComponentProps, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useParams } from 'react-router';
import type { OperatorStore } from '#domain/api/stores';
import { storeName } from '#domain/storeNames';
import { LinkButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { LocalizedFields } from '../../components/LocalizedFields';
import { Notice } from '../../components/Notice';
import { Card, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { TimeZoneSelect } from '../../components/TimeZoneSelect';
import { useStoreQuery, useStoresQuery } from '../../store/stores';
import { formatMoment } from '../../utils/format';
import { currentWords, useWords, type T } from '../../utils/strings';
import { DEVICE_TIME_ZONE, usualTimeZone } from '../../utils/timeZones';
import { ActivationButton } from './ActivationButton';
import { ClosedDates } from './ClosedDates';
import { DateHours } from './DateHours';
import { MapPreview } from './MapPreview';
import { MonthlyDaysOff } from './MonthlyDaysOff';
import { OpeningHours } from './OpeningHours';
import { StoreConflict } from './StoreConflict';
import { splitCoordinates, type StoreForm as Form } from './storeForm';
import styles from './Stores.module.css';
import { useStoreEditor } from './useStoreEditor';

const backIn = (t: T): ComponentProps<typeof Page>['back'] => ({ to: '/stores', label: t('common.nav.stores') });

type TextProps = { form: Form; name: 'code' | 'seats' | 'lat' | 'lon'; hint?: string } & Omit<
  ComponentProps<'input'>,
  'form'
>;

/** A component, so that fields register in the order of the page, which is the order in which errors take the focus. */
function Text({ form, name, ...props }: TextProps): ReactElement {
  const { t } = useWords();
  const error = form.formState.errors[name]?.message;
  return <TextField label={t(`stores.fields.${name}`)} error={error} {...form.register(name)} {...props} />;
}

function StoreForm({ saved }: { saved: OperatorStore | null }): ReactElement {
  const { t, language } = useWords();
  const { data: stores } = useStoresQuery();
  const others = useMemo(() => (stores ?? []).filter(({ id }) => id !== saved?.id), [stores, saved?.id]);
  const editor = useStoreEditor(
    saved,
    useMemo(() => usualTimeZone(others) ?? DEVICE_TIME_ZONE, [others]),
  );
  const { form, base, conflict } = editor;
  const { errors, isSubmitted } = form.formState;
  const [lat, lon] = form.watch(['lat', 'lon']);
  const isNew = saved === null;
  const { setFocus } = form;
  useEffect(() => void (isNew && setFocus(`name.${currentWords().language}`)), [isNew, setFocus]);

  const moveTo = (position: { lat: string; lon: string }): void => {
    form.setValue('lat', position.lat, { shouldValidate: isSubmitted });
    form.setValue('lon', position.lon, { shouldValidate: isSubmitted });
  };
  const pastePosition = (event: ClipboardEvent): void => {
    const position = splitCoordinates(event.clipboardData.getData('text'));
    if (!position) return;
    event.preventDefault();
    moveTo(position);
  };

  return (
    <Page
      title={base ? storeName(base, language) : t('stores.add')}
      description={
        base &&
        t(base.updatedBy ? 'stores.editor.lastChangedBy' : 'stores.editor.lastChanged', {
          moment: formatMoment(base.updatedAt),
          by: base.updatedBy ?? '',
        })
      }
      back={backIn(t)}
      actions={
        base && (
          <>
            {base.active && <LinkButton to={`/desk?store=${base.id}`}>{t('stores.editor.openDesk')}</LinkButton>}
            <ActivationButton store={base} onChange={editor.setActive} />
          </>
        )
      }
    >
      {base?.active === false && <Notice tone="warn">{t('stores.activation.inactive')}</Notice>}
      <form className="stack" noValidate onSubmit={editor.save}>
        <div className={styles.columns}>
          <div className="stack">
            <Card title={t('stores.editor.details')}>
              <LocalizedFields
                form={form}
                name="name"
                label={t('stores.fields.name')}
                hint={t('stores.editor.nameHint')}
              />
              <div className="fields">
                <Text form={form} name="code" hint={t('stores.editor.codeHint')} autoCapitalize="characters" />
                <Text form={form} name="seats" inputMode="numeric" />
              </div>
              <LocalizedFields form={form} name="address" label={t('stores.fields.address')} />
              <Controller
                control={form.control}
                name="timeZone"
                render={({ field: { ref, value, onChange } }) => (
                  <TimeZoneSelect
                    stores={stores}
                    label={t('stores.fields.timeZone')}
                    error={errors.timeZone?.message}
                    {...{ ref, value, onChange }}
                  />
                )}
              />
            </Card>
            <Card title={t('stores.editor.place')} description={t('stores.editor.placeHint')}>
              <div className="fields">
                <Text form={form} name="lat" onPaste={pastePosition} />
                <Text form={form} name="lon" onPaste={pastePosition} />
              </div>
              <MapPreview lat={lat} lon={lon} others={others} onMove={moveTo} />
            </Card>
          </div>
          <div className="stack">
            <OpeningHours form={form} />
            <MonthlyDaysOff form={form} />
          </div>
        </div>
        <div className={styles.columns}>
          <ClosedDates form={form} />
          <DateHours form={form} />
        </div>
        <SaveBar label={base ? t('stores.editor.save') : t('stores.editor.create')} editor={editor} />
      </form>
      {conflict && <StoreConflict conflict={conflict} />}
    </Page>
  );
}

export function NewStoreScreen(): ReactElement {
  const { t } = useWords();
  const stores = useStoresQuery();
  if (stores.currentData) return <StoreForm saved={null} />;
  return (
    <Page title={t('stores.add')} back={backIn(t)}>
      <Remote query={stores}>{() => null}</Remote>
    </Page>
  );
}

export function StoreEditorScreen(): ReactElement {
  const { t } = useWords();
  const { id = '' } = useParams();
  const store = useStoreQuery(id);
  if (store.currentData) return <StoreForm key={id} saved={store.currentData} />;
  return (
    <Page title={t('stores.editor.loading')} back={backIn(t)}>
      <Remote query={store}>{() => null}</Remote>
    </Page>
  );
}
