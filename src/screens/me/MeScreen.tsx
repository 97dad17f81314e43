import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Button, Notice, Screen, Text } from '../../components/ui';
import type { TabScreenProps } from '../../navigators/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasUnsentSettings, selectSyncFailure } from '../../store/settings/slice';
import { syncRequested } from '../../store/settings/syncProfile';
import { strings } from '../../utils/strings';
import { AccountSection } from './AccountSection';
import { ProfileSection } from './ProfileSection';
import { ReminderSection } from './ReminderSection';
import { useMeForm } from './useMeForm';

const words = strings.me;

export function MeScreen({ navigation }: TabScreenProps<'Me'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useMeForm(() => navigation.navigate('Tabs', { screen: 'Me' }, { pop: true }));
  const { errors } = useFormState({ control: form.control });
  const syncFailure = useAppSelector((state) => (selectHasUnsentSettings(state) ? selectSyncFailure(state) : null));
  const retry = strings.common.retry;
  // The field at fault may be scrolled out of sight.
  const faultyField = errors.lastCutDay ? words.reminder.lastCutDay : errors.interval && words.reminder.interval;

  const footer = form.hasEdits ? (
    <>
      {faultyField && (
        <Text variant="label" color="accent">
          {words.check(faultyField)}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button kind="quiet" label={strings.common.unsaved.discard} onPress={form.discard} />
        <Button kind="primary" label={strings.common.save} onPress={form.save} style={styles.save} />
      </View>
    </>
  ) : form.notStored ? (
    <Notice tone="error" message={words.notStored} action={{ label: retry, onPress: form.save }} />
  ) : (
    syncFailure && (
      <Notice
        tone="warn"
        message={syncFailure.kind === 'refused' ? words.refused(syncFailure.message) : words.unsent}
        action={{ label: retry, onPress: () => dispatch(syncRequested()) }}
      />
    )
  );

  return (
    <Screen title={words.title} footer={footer}>
      <ProfileSection control={form.control} />
      <ReminderSection control={form.control} onToggle={(reminderOn) => form.saveNow({ reminderOn })} />
      <AccountSection hasEdits={form.hasEdits} onSignIn={() => navigation.navigate('SignIn')} onLeft={form.discard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.md }, save: { flex: 1 } });
