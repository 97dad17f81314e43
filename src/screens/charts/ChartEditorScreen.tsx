import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../components/theme';
import { Button, Notice, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useKeyboardOpen } from '../../utils/hooks/useKeyboardOpen';
import { useWords } from '../../utils/strings';
import { DialSection, ZonesSection } from './editor/AmountSections';
import { DetailsSection } from './editor/DetailsSection';
import { LeaveGuard } from './editor/LeaveGuard';
import { PhotoSection } from './editor/PhotoSection';
import { RequestsSection } from './editor/RequestsSection';
import { useChartActions } from './editor/useChartActions';
import { usePhotoErrand } from './usePhotoErrand';

/** Each control reads its own part of the draft, so that changing one leaves the others alone. */
export function ChartEditorScreen({ navigation }: RootScreenProps<'ChartEditor'>): ReactElement {
  const { largeText } = useTheme();
  const { t } = useWords();
  const isTyping = useKeyboardOpen();
  const libraryErrand = usePhotoErrand();
  const { isSaved, running, failed, save, duplicate, remove } = useChartActions();
  const isWaitingForPhoto = libraryErrand.isBusy;

  const showButton = (
    <Button
      label={t('charts.editor.show')}
      disabled={isWaitingForPhoto}
      onPress={() => navigation.navigate('ShowChart')}
      style={!largeText && styles.show}
    />
  );
  const footer = (
    <>
      {failed && <Notice tone="error" message={t(`charts.editor.failed.${failed}`)} />}
      <View style={styles.row}>
        {!largeText && showButton}
        <Button
          kind="primary"
          label={t('common.save')}
          busy={running === 'save'}
          disabled={isWaitingForPhoto}
          onPress={save}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={isSaved ? t('charts.editor.editTitle') : t('charts.editor.newTitle')}
      onBack={navigation.goBack}
      footer={isTyping && largeText && !failed ? undefined : footer}
    >
      <LeaveGuard isWriting={running !== null} />
      {largeText && showButton}
      <PhotoSection libraryErrand={libraryErrand} />
      <DialSection />
      <ZonesSection />
      <RequestsSection />
      <DetailsSection />
      {isSaved && (
        <View style={styles.more}>
          <Button
            kind="quiet"
            icon="content-copy"
            label={t('charts.editor.duplicate')}
            busy={running === 'duplicate'}
            disabled={isWaitingForPhoto}
            onPress={duplicate}
          />
          <Button kind="danger" icon="trash-can-outline" label={t('charts.editor.delete')} onPress={remove} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  show: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  save: { flexGrow: 2 },
  more: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});
