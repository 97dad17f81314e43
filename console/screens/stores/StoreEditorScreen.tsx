import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import { useMemo, type ClipboardEvent, type ComponentProps, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useParams } from 'react-router';
import type { OperatorStore } from '#domain/api/stores';
import { LinkButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Card, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { SaveBar } from '../../components/SaveBar';
import { SearchSelect } from '../../components/SearchSelect';
import { useStoreQuery, useStoresQuery } from '../../store/stores';
import { formatMoment } from '../../utils/format';
import { strings } from '../../utils/strings';
import { DEVICE_TIME_ZONE, TIME_ZONE_OPTIONS, timeZoneOption } from '../../utils/timeZones';
import { ActivationButton } from './ActivationButton';
import { ClosedDates } from './ClosedDates';
import { ConflictDialog } from './ConflictDialog';
import { MapPreview } from './MapPreview';
import { OpeningHours } from './OpeningHours';
import { splitCoordinates } from './storeForm';
import styles from './Stores.module.css';
import { useStoreEditor } from './useStoreEditor';

const words = strings.stores;
const BACK = { to: '/stores', label: strings.common.nav.stores };

function usualTimeZone(stores: OperatorStore[]): string {
  return maxBy(Object.entries(countBy(stores, 'timeZone')), ([, count]) => count)?.[0] ?? DEVICE_TIME_ZONE;
}

function StoreForm({ saved }: { saved: OperatorStore | null }): ReactElement {
  const { data: stores } = useStoresQuery();
  const others = useMemo(() => (stores ?? []).filter(({ id }) => id !== saved?.id), [stores, saved?.id]);
  const editor = useStoreEditor(
    saved,
    useMemo(() => usualTimeZone(others), [others]),
  );
  const { form, base, conflict } = editor;
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const [lat, lon, timeZone] = form.watch(['lat', 'lon', 'timeZone']);
  // A browser lists only one of a zone's names, and the store may hold another.
  const zones = useMemo(
    () =>
      TIME_ZONE_OPTIONS.some(({ value }) => value === timeZone)
        ? TIME_ZONE_OPTIONS
        : [timeZoneOption(timeZone), ...TIME_ZONE_OPTIONS],
    [timeZone],
  );

  const text = (name: 'name' | 'code' | 'seats' | 'address' | 'lat' | 'lon'): ComponentProps<typeof TextField> => ({
    label: words.fields[name],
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
      title={base?.name ?? words.add}
      description={base && words.editor.lastChanged(formatMoment(base.updatedAt), base.updatedBy)}
      back={BACK}
      actions={
        base && (
          <>
            {base.active && <LinkButton to={`/desk?store=${base.id}`}>{words.editor.openDesk}</LinkButton>}
            <ActivationButton store={base} onChange={editor.setActive} />
          </>
        )
      }
    >
      {base?.active === false && <Notice tone="warn">{words.activation.inactive}</Notice>}
      <form
        className="stack"
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          void editor.save();
        }}
      >
        <div className={styles.columns}>
          <div className="stack">
            <Card title={words.editor.details}>
              <TextField {...text('name')} autoFocus={!base} />
              <div className="fields">
                <TextField {...text('code')} hint={words.editor.codeHint} autoCapitalize="characters" />
                <TextField {...text('seats')} inputMode="numeric" />
              </div>
              <TextField {...text('address')} />
              <Controller
                control={form.control}
                name="timeZone"
                render={({ field: { ref, value, onChange } }) => (
                  <SearchSelect
                    label={words.fields.timeZone}
                    options={zones}
                    error={errors.timeZone?.message}
                    {...{ ref, value, onChange }}
                  />
                )}
              />
            </Card>
            <Card title={words.editor.place} description={words.editor.placeHint}>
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
        <SaveBar
          label={base ? words.editor.save : words.editor.create}
          dirty={editor.dirty}
          busy={isSubmitting}
          invalid={Object.keys(errors).length > 0}
          error={editor.error}
          onDiscard={editor.discard}
        />
      </form>
      {conflict && <ConflictDialog conflict={conflict} onSettle={editor.settleConflict} />}
    </Page>
  );
}

export function NewStoreScreen(): ReactElement {
  const stores = useStoresQuery();
  if (stores.currentData) return <StoreForm saved={null} />;
  return (
    <Page title={words.add} back={BACK}>
      <Remote query={stores}>{() => null}</Remote>
    </Page>
  );
}

export function StoreEditorScreen(): ReactElement {
  const { id = '' } = useParams();
  const store = useStoreQuery(id);
  if (store.currentData) return <StoreForm key={id} saved={store.currentData} />;
  return (
    <Page title={words.editor.loading} back={BACK}>
      <Remote query={store}>{() => null}</Remote>
    </Page>
  );
}
