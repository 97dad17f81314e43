import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CHILD_AGE_BANDS, type ChildAgeBand } from '#domain/vocabulary';
import { Perforation } from '../../../components/survey/Perforation';
import { makeStyles, radius, space } from '../../../components/theme';
import { Button, Card, Icon, Notice, optionsOf, Screen, Select, Text, Touchable } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUnsentScans } from '../../../store/visits/draftsSlice';
import { scanTicket } from '../../../store/visits/thunks';
import { describeFailure, toFailure, type ApiFailure } from '../../../utils/apiFailure';
import { strings } from '../../../utils/strings';

const words = strings.survey.scan;

const AGE_OPTIONS = optionsOf(CHILD_AGE_BANDS, strings.common.ageBand);
const OWNERS = [
  { isChild: false, label: words.forMe, icon: 'account' },
  { isChild: true, label: words.forChild, icon: 'human-child' },
] as const;

interface ConfirmTicketProps {
  barcode: string;
  onBack(): void;
  onSend(): void;
  onAdded(): void;
  onRescan(): void;
}

export function ConfirmTicket({ barcode, onBack, onSend, onAdded, onRescan }: ConfirmTicketProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const earlier = useAppSelector(selectUnsentScans)[barcode]?.scan;
  const [forChild, setForChild] = useState(earlier?.forChild ?? false);
  const [ageBand, setAgeBand] = useState<ChildAgeBand | null>(earlier?.childAgeBand ?? null);
  const [ageAsked, setAgeAsked] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const [busy, setBusy] = useState(false);
  // Two taps can come before the button has been drawn busy.
  const sending = useRef(false);

  async function send(): Promise<void> {
    if (forChild && !ageBand) return setAgeAsked(true);
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setFailure(null);
    onSend();
    try {
      await dispatch(scanTicket({ barcode, forChild, ...(forChild && { childAgeBand: ageBand }) }));
      onAdded();
    } catch (error) {
      sending.current = false;
      setBusy(false);
      setFailure(toFailure(error));
    }
  }

  const refused = failure?.kind === 'refused';
  const footer = refused ? (
    <Button kind="primary" icon="barcode-scan" label={words.another} onPress={onRescan} />
  ) : (
    <>
      {failure && <Notice tone="error" message={words.notSent(describeFailure(failure))} />}
      <Button kind="primary" label={failure ? strings.common.retry : words.add} busy={busy} onPress={send} />
    </>
  );

  return (
    <Screen title={words.title} onBack={onBack} footer={footer}>
      <Card>
        <View>
          <Text variant="label" color="inkSoft" center>
            {words.code}
          </Text>
          <Text variant="title" center>
            {barcode}
          </Text>
        </View>
        <Perforation />
        {refused ? (
          <Notice tone="error" message={failure.message} />
        ) : (
          <>
            <Text variant="heading" role="heading">
              {words.whose}
            </Text>
            <View role="radiogroup" aria-label={words.whose} style={styles.owners}>
              {OWNERS.map(({ isChild, label, icon }) => {
                const chosen = isChild === forChild;
                return (
                  <Touchable
                    key={label}
                    role="radio"
                    aria-label={label}
                    aria-checked={chosen}
                    onPress={() => setForChild(isChild)}
                    style={[styles.owner, chosen && styles.chosen]}
                  >
                    <Icon name={icon} size={32} color={chosen ? 'accent' : 'inkSoft'} />
                    <Text variant="strong">{label}</Text>
                    <View style={styles.tick}>{chosen && <Icon name="check-circle" size={18} color="accent" />}</View>
                  </Touchable>
                );
              })}
            </View>
            {forChild && (
              <Select
                label={words.childAge}
                options={AGE_OPTIONS}
                value={ageBand}
                onChange={setAgeBand}
                error={ageAsked && !ageBand ? words.chooseAge : undefined}
              />
            )}
          </>
        )}
      </Card>
      {!refused && <Button kind="quiet" label={words.another} disabled={busy} onPress={onRescan} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  owners: { flexDirection: largeText ? 'column' : 'row', gap: space.sm },
  owner: {
    ...(largeText ? { flexDirection: 'row', gap: space.sm } : { flex: 1 }),
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
}));
