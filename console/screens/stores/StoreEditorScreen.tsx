import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import { useMemo, type ClipboardEvent, type ComponentProps, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useParams } from 'react-router';
import type { OperatorStore } from '#domain/api/stores';
import { storeName } from '#domain/storeNames';
import { LinkButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Card, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { SearchSelect } from '../../components/SearchSelect';
import { useStoreQuery, useStoresQuery } from '../../store/stores';
import { formatMoment } from '../../utils/format';
import { useWords, type T } from '../../utils/strings';
import { DEVICE_TIME_ZONE, TIME_ZONE_OPTIONS, timeZoneOption } from '../../utils/timeZones';
import { ActivationButton } from './ActivationButton';
import { ClosedDates } from './ClosedDates';
import { fieldLabel } from './fieldLabel';
import { MapPreview } from './MapPreview';
import { OpeningHours } from './OpeningHours';
import { StoreConflict } from './StoreConflict';
import { splitCoordinates, TRANSLATED, type StoreField } from './storeForm';
import styles from './Stores.module.css';
import { useStoreEditor } from './useStoreEditor';

const backIn = (t: T): ComponentProps<typeof Page>['back'] => ({ to: '/stores', label: t('common.nav.stores') });

function usualTimeZone(stores: OperatorStore[]): string {
  return maxBy(Object.entries(countBy(stores, 'timeZone')), ([, count]) => count)?.[0] ?? DEVICE_TIME_ZONE;
}

function StoreForm({ saved }: { saved: OperatorStore | null }): ReactElement {
  const { t, language } = useWords();
  const { data: stores } = useStoresQuery();
  const others = useMemo(() => (stores ?? []).filter(({ id }) => id !== saved?.id), [stores, saved?.id]);
  const editor = useStoreEditor(
    saved,
    useMemo(() => usualTimeZone(others), [others]),
  );
  const { form, base, conflict } = editor;
  const { errors, isSubmitted } = form.formState;
  const [lat, lon, timeZone] = form.watch(['lat', 'lon', 'timeZone']);
  // The store may hold an older name of its zone.
  const zones = useMemo(
    () =>
      TIME_ZONE_OPTIONS.some(({ value }) => value === timeZone)
        ? TIME_ZONE_OPTIONS
        : [timeZoneOption(timeZone), ...TIME_ZONE_OPTIONS],
    [timeZone],
  );

  const text = (name: StoreField): ComponentProps<typeof TextField> => ({
    label: fieldLabel(name),
    error: errors[name]?.message,
    ...form.register(name),
  });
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
              <TextField {...text('name')} autoFocus={!base} />
              <div className="fields">
                <TextField {...text('code')} hint={t('stores.editor.codeHint')} autoCapitalize="characters" />
                <TextField {...text('seats')} inputMode="numeric" />
              </div>
              <TextField {...text('address')} />
              <Controller
                control={form.control}
                name="timeZone"
                render={({ field: { ref, value, onChange } }) => (
                  <SearchSelect
                    label={t('stores.fields.timeZone')}
                    options={zones}
                    error={errors.timeZone?.message}
                    {...{ ref, value, onChange }}
                  />
                )}
              />
            </Card>
            <Card title={t('stores.translated.title')} description={t('stores.translated.hint')}>
              {TRANSLATED.map(({ field }) => (
                <TextField key={field} {...text(field)} />
              ))}
            </Card>
            <Card title={t('stores.editor.place')} description={t('stores.editor.placeHint')}>
              <div className="fields">
                <TextField {...text('lat')} onPaste={pastePosition} />
                <TextField {...text('lon')} onPaste={pastePosition} />
              </div>
              <MapPreview lat={lat} lon={lon} others={others} onMove={moveTo} />
            </Card>
          </div>
          <div className="stack">
            <OpeningHours form={form} />
            <ClosedDates control={form.control} />
          </div>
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
