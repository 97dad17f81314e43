import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import type { CutModel } from '#domain/api/models';
import { PhotoPlaceholder } from '../../../components/chart/PhotoPlaceholder';
import { makeStyles, radius, space, useTheme } from '../../../components/theme';
import { Text, Touchable } from '../../../components/ui';
import { useModelImageUrlQuery } from '../../../store/models/endpoints';
import { strings } from '../../../utils/strings';

interface ModelTileProps {
  model: CutModel;
  position: number;
  isDownloading: boolean;
  onPick(model: CutModel, url: string): void;
}

export function ModelTile({ model, position, isDownloading, onPick }: ModelTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const words = strings.charts.models;
  const { currentData: url, isError, refetch } = useModelImageUrlQuery(model.imageKey, { refetchOnFocus: false });
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const isUnavailable = url ? url === brokenUrl : isError;
  const length = strings.common.hairLength[model.length];
  const gender = strings.common.gender[model.gender];
  const tags = `${length}, ${gender}`;

  const retry = (): void => {
    setBrokenUrl(undefined);
    void refetch();
  };

  return (
    <Touchable
      aria-label={words.tile(position, isUnavailable ? `${words.noPicture} ${tags}` : tags)}
      aria-busy={isDownloading}
      disabled={!url && !isError}
      onPress={url && !isUnavailable ? () => onPick(model, url) : retry}
      style={styles.tile}
    >
      <View style={styles.picture}>
        {isUnavailable ? (
          <PhotoPlaceholder icon="image-off-outline" message={`${words.noPicture} `} />
        ) : (
          url && (
            <Image
              source={{ uri: url }}
              resizeMethod="resize"
              onError={() => setBrokenUrl(url)}
              accessibilityIgnoresInvertColors
              style={styles.image}
            />
          )
        )}
        {isDownloading && <ActivityIndicator color={colors.accent} aria-hidden style={styles.spinner} />}
      </View>
      <View style={styles.tags}>
        <Text variant="label">{length} </Text>
        <Text variant="caption" color="inkSoft">
          {gender}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  tile: { gap: space.xs, padding: space.md / 2 },
  picture: {
    aspectRatio: 4 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  tags: { flexDirection: largeText ? 'column' : 'row', justifyContent: 'space-between', paddingHorizontal: 2 },
  image: { position: 'absolute', width: '100%', height: '100%' },
  spinner: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.card },
}));
