import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { photoFiles } from '../../utils/device/photoFiles';
import { strings } from '../../utils/strings';

interface ChartPhotoProps {
  name: string;
  fit: 'cover' | 'contain';
  /** Shown if the file is gone or damaged. */
  placeholder: ReactNode;
}

/** A stored photo, filling its parent. */
export function ChartPhoto({ name, fit, placeholder }: ChartPhotoProps): ReactElement | null {
  // The name is kept with its address, since a list hands one row to many charts.
  const [found, setFound] = useState<{ name: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    const settle = (uri: string | null): void => void (isCurrent && setFound({ name, uri }));
    photoFiles.uriOf(name).then(settle, () => settle(null));
    return () => void (isCurrent = false);
  }, [name]);

  if (found?.name !== name) return null;
  if (found.uri === null) return <>{placeholder}</>;
  return (
    <Image
      accessible
      aria-label={strings.charts.photo.label}
      accessibilityIgnoresInvertColors
      source={{ uri: found.uri }}
      resizeMode={fit}
      // Android would otherwise hold every thumbnail in memory at full size.
      resizeMethod="resize"
      style={styles.photo}
      onError={() => setFound({ name, uri: null })}
    />
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', width: '100%', height: '100%' } });
