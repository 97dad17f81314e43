import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { CITY_ZONES } from '#domain/storePlace';
import { zoneWords } from '#domain/zoneNames';
import { useWords } from '../utils/strings';
import { zoneName } from '../utils/timeZones';
import { SearchSelect } from './SearchSelect';

interface Props extends Omit<ComponentProps<typeof SearchSelect>, 'options'> {
  stores?: readonly { timeZone: string }[];
}

/** Zones by city and country in the console's language, with those of the chain's stores first. */
export function TimeZoneSelect({ stores, ...props }: Props): ReactElement {
  const words = useWords();
  const { value } = props;
  const options = useMemo(() => {
    // A store may hold an older name of its zone, which is listed only here.
    const inUse = [...(value ? [value] : []), ...(stores ?? []).map(({ timeZone }) => timeZone)];
    return [...new Set([...inUse, ...CITY_ZONES.toSorted(), 'UTC'])].map((zone) => {
      const label = zoneName(zone, words);
      return { value: zone, label, detail: label === zone ? undefined : zone, keywords: zoneWords(zone).join(' ') };
    });
  }, [stores, value, words]);
  return <SearchSelect {...props} options={options} />;
}
