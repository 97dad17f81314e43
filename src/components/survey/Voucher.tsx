import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawResult } from '#domain/api/draws';
import { formatDay } from '../../utils/format/visitTimes';
import { strings } from '../../utils/strings';
import { space } from '../theme';
import { Text } from '../ui';
import { Perforation } from './Perforation';

const words = strings.survey.stamps;

/** The lower part of a won month's `Card`: the prize, and its code on the stub. */
export function Voucher({ result: { prize, voucherCode, redeemedAt } }: { result: DrawResult }): ReactElement {
  return (
    <>
      <Text variant="heading" center>
        {prize}
      </Text>
      <Perforation />
      <View style={styles.stub}>
        <Text variant="label" color="inkSoft" center>
          {words.voucher}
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
          {redeemedAt ? words.redeemed(formatDay(redeemedAt)) : words.redeem}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ stub: { gap: space.xs }, used: { textDecorationLine: 'line-through' } });
