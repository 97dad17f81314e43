import { Linking } from 'react-native';
import { useToast } from '../ui';

/** Opens an address outside the app, and says so where no app takes it, such as a phone number on a tablet. */
export function useOpenLink(): (url: string) => void {
  const toast = useToast();
  return (url) => void Linking.openURL(url).catch(() => toast((t) => t('me.pages.notOpened'), 'alert-outline'));
}
