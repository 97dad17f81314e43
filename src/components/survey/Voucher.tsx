import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawResult } from '#domain/api/draws';
import { prizeIn } from '#domain/draw';
import { useWords } from '../../utils/strings';
import { space } from '../theme';
import { Text } from '../ui';
import { Perforation } from './Perforation';

/** The lower part of a won month's `Card`: the prize, and its code on the stub. */
export function Voucher({ result }: { result: DrawResult }): ReactElement {
  const { t, format, language } = useWords();
  const { voucherCode, redeemedAt } = result;
  return (
    <>
      <Text variant="heading" center>
        {prizeIn(result, language)}
      </Text>
      <Perforation />
      <View style={styles.stub}>
        <Text variant="label" color="inkSoft" center>
          {t('survey.stamps.voucher')}
        </Text>
        <Text
          variant="title"
          color={redeemedAt ? 'inkSoft' : 'ink'}
          center
          selectable
          style={!!redeemedAt && styles.used}
        >
          {voucherCode}
        </Text>
        <Text variant="caption" color="inkSoft" center>
          {redeemedAt ? t('survey.stamps.redeemed', { day: format.day(redeemedAt) }) : t('survey.stamps.redeem')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ stub: { gap: space.xs }, used: { textDecorationLine: 'line-through' } });
