import { formatLanguage } from '../../utils/format';
import { t, type PlainKey } from '../../utils/strings';
import { TRANSLATED, type StoreField } from './storeForm';

export function fieldLabel(name: StoreField): string {
  const translated = TRANSLATED.find(({ field }) => field === name);
  if (!translated) return t(`stores.fields.${name}` as PlainKey);
  return t(`stores.translated.${translated.part}`, { language: formatLanguage(translated.language) });
}
