import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { space } from '../../components/theme';
import { Button, Notice, Screen } from '../../components/ui';
import type { TabScreenProps } from '../../navigators/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnerUid } from '../../store/session/slice';
import { selectHasUnsentSettings, selectSyncFailure } from '../../store/settings/slice';
import { syncRequested } from '../../store/settings/syncProfile';
import { describeFailure } from '../../utils/describeFailure';
import { useWords } from '../../utils/strings';
import { AccountSection } from './AccountSection';
import { AppSection } from './AppSection';
import { ProfileSection } from './ProfileSection';
import { ReminderSection } from './ReminderSection';
import { Summary } from './Summary';
import { useMeForm } from './useMeForm';

/** Each account starts with a form and a station search of its own. */
export function MeScreen(props: TabScreenProps<'Me'>): ReactElement {
  return <OwnSettings key={useAppSelector(selectOwnerUid)} {...props} />;
}

function OwnSettings({ navigation }: TabScreenProps<'Me'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const scroll = useRef<ScrollView>(null);
  const nextCutTop = useRef(0);
  const form = useMeForm(() => {
    navigation.navigate('Tabs', { screen: 'Me' }, { pop: true });
    // Every field that can be at fault is in that section.
    scroll.current?.scrollTo({ y: nextCutTop.current, animated: false });
  });
  const syncFailure = useAppSelector((state) => (selectHasUnsentSettings(state) ? selectSyncFailure(state) : null));
  const retry = t('common.retry');

  const footer = form.hasEdits ? (
    <View style={styles.buttons}>
      <Button kind="quiet" label={t('common.unsaved.discard')} onPress={form.discard} />
      <Button kind="primary" label={t('common.save')} onPress={form.save} style={styles.save} />
    </View>
  ) : form.notStored ? (
    <Notice tone="error" message={t('me.notStored')} action={{ label: retry, onPress: form.save }} />
  ) : (
    syncFailure && (
      <Notice
        tone="warn"
        message={
          syncFailure.kind === 'refused' ? t('me.refused', { reason: describeFailure(syncFailure, t) }) : t('me.unsent')
        }
        action={{ label: retry, onPress: () => dispatch(syncRequested()) }}
      />
    )
  );

  return (
    <Screen title={t('me.title')} footer={footer} scrollRef={scroll}>
      <Summary />
      <ProfileSection control={form.control} />
      <View onLayout={({ nativeEvent }) => (nextCutTop.current = nativeEvent.layout.y)}>
        <ReminderSection control={form.control} onToggle={(reminderOn) => form.saveNow({ reminderOn })} />
      </View>
      <AccountSection hasEdits={form.hasEdits} onSignIn={() => navigation.navigate('SignIn')} />
      <AppSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.md }, save: { flex: 1 } });
