import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import type { TextProps } from '../../../components/ui/Text';
import type { Words } from '../../../utils/strings';
import type { Readers } from './layout';

interface Saying extends Pick<TextProps, 'variant' | 'color' | 'center'> {
  readers: Readers;
  say(words: Words): string;
}

export function ForStylist({ readers: { stylist }, say, ...text }: Saying): ReactElement {
  return (
    <Text language={stylist.language} {...text}>
      {say(stylist)}
    </Text>
  );
}

/** Small, and only where the customer's language is not the stylist's. */
export function ForCustomer({
  readers: { stylist, own },
  say,
  color = 'inkSoft',
  center,
}: Saying): ReactElement | null {
  if (own === stylist) return null;
  return (
    <Text variant="caption" color={color} center={center}>
      {say(own)}
    </Text>
  );
}

export function InBoth(saying: Saying): ReactElement {
  return (
    <View>
      <ForStylist {...saying} />
      <ForCustomer {...saying} />
    </View>
  );
}
