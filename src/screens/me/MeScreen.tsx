import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { space } from '../../components/theme';
import { Button, Notice, Screen } from '../../components/ui';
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
  const scroll = useRef<ScrollView>(null);
  const nextCutTop = useRef(0);
  const form = useMeForm(() => {
    navigation.navigate('Tabs', { screen: 'Me' }, { pop: true });
    // Every field that can be at fault is in that section.
    scroll.current?.scrollTo({ y: nextCutTop.current, animated: false });
  });
  const syncFailure = useAppSelector((state) => (selectHasUnsentSettings(state) ? selectSyncFailure(state) : null));
  const retry = strings.common.retry;

  const footer = form.hasEdits ? (
    <View style={styles.buttons}>
      <Button kind="quiet" label={strings.common.unsaved.discard} onPress={form.discard} />
      <Button kind="primary" label={strings.common.save} onPress={form.save} style={styles.save} />
    </View>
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
    <Screen title={words.title} footer={footer} scrollRef={scroll}>
      <ProfileSection control={form.control} />
      <View onLayout={({ nativeEvent }) => (nextCutTop.current = nativeEvent.layout.y)}>
        <ReminderSection control={form.control} onToggle={(reminderOn) => form.saveNow({ reminderOn })} />
      </View>
      <AccountSection hasEdits={form.hasEdits} onSignIn={() => navigation.navigate('SignIn')} onLeft={form.discard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.md }, save: { flex: 1 } });
