import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ChainNotice } from '#domain/api/appStatus';
import { inLanguage } from '#domain/localized';
import { SECOND_MS } from '#domain/time';
import { useOpenLink } from '../../components/account/useOpenLink';
import { makeStyles, size, space } from '../../components/theme';
import { Button, ClearOfToasts, IconButton, Text } from '../../components/ui';
import { noticeDismissed, selectUndismissedNotice, selectUpdateUrl } from '../../store/appStatus/slice';
import { useServerNow } from '../../store/clock/serverNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useWords } from '../../utils/strings';

const MOST_OF_THE_SCREEN = 0.2;

function Band({ message, children }: { message: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MOST_OF_THE_SCREEN;
  return (
    <View role="status" style={styles.band}>
      <View style={styles.line}>
        <ScrollView tabIndex={0} style={[styles.message, { maxHeight }]} contentContainerStyle={styles.padded}>
          <Text variant="label" color="warn">
            {message}
          </Text>
        </ScrollView>
        {children}
      </View>
    </View>
  );
}

function NoticeBand({ text, startsAt, endsAt, version }: ChainNotice): ReactElement | null {
  const { t, language } = useWords();
  const dispatch = useAppDispatch();
  const now = useServerNow(10 * SECOND_MS);
  if (now < Date.parse(startsAt) || now >= Date.parse(endsAt)) return null;
  return (
    <Band message={inLanguage(text, language)}>
      <IconButton
        icon="close"
        color="warn"
        label={t('appStatus.dismiss')}
        onPress={() => dispatch(noticeDismissed(version))}
      />
    </Band>
  );
}

/** Lies on the tab bar: the chain's notice, and the way to an update on the tabs that work without it. */
export function StatusBand({ offersUpdate }: { offersUpdate: boolean }): ReactElement {
  const { t } = useWords();
  const open = useOpenLink();
  const notice = useAppSelector(selectUndismissedNotice);
  const url = useAppSelector(selectUpdateUrl);
  return (
    <ClearOfToasts>
      {notice && <NoticeBand {...notice} />}
      {offersUpdate && url && (
        <Band message={t('appStatus.update.title')}>
          <Button kind="quiet" label={t('appStatus.update.action')} onPress={() => open(url)} />
        </Band>
      )}
    </ClearOfToasts>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: { backgroundColor: colors.warnSoft, borderBottomWidth: 1, borderBottomColor: colors.line },
  line: {
    width: '100%',
    maxWidth: size.contentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  message: { flex: 1 },
  padded: { paddingVertical: space.md },
}));
