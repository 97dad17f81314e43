import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Size } from '../../utils/chart/chart';
import { photoFiles } from '../../utils/device/photoFiles';
import { useWords } from '../../utils/strings';

interface ChartPhotoProps {
  name: string;
  fit: 'cover' | 'contain';
  /** Shown if the file is gone or damaged. */
  placeholder: ReactNode;
  onSize?(size: Size): void;
}

/** A stored photo, filling its parent. */
export function ChartPhoto({ name, fit, placeholder, onSize }: ChartPhotoProps): ReactElement | null {
  const { t } = useWords();
  // The name is kept with its address, since a list hands one row to many charts.
  const [found, setFound] = useState<{ name: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    const settle = (uri: string | null): void => void (isCurrent && setFound({ name, uri }));
    photoFiles.uriOf(name).then(settle, () => settle(null));
    return () => void (isCurrent = false);
  }, [name]);

  if (found?.name !== name) return null;
  const { uri } = found;
  if (uri === null) return <>{placeholder}</>;
  return (
    <Image
      accessible
      aria-label={t('charts.photo.label')}
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode={fit}
      // Android would otherwise hold every thumbnail in memory at full size.
      resizeMethod="resize"
      style={styles.photo}
      // The event has the size on a phone, and not in a browser.
      onLoad={onSize && (() => Image.getSize(uri, (width, height) => onSize({ width, height })))}
      onError={() => setFound({ name, uri: null })}
    />
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', width: '100%', height: '100%' } });
