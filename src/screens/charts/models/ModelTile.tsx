import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import type { CutModel } from '#domain/api/models';
import { PhotoPlaceholder } from '../../../components/chart/PhotoPlaceholder';
import { makeStyles, radius, space, useTheme } from '../../../components/theme';
import { Text, Touchable } from '../../../components/ui';
import { useModelImageUrlQuery } from '../../../store/models/endpoints';
import { useHasElapsed } from '../../../utils/hooks/useHasElapsed';
import { useWords } from '../../../utils/strings';

/** Storage's SDK keeps retrying for minutes, and a picture that stalls reports nothing. One that comes later still shows. */
const PICTURE_WAIT_MS = 8000;

interface ModelTileProps {
  model: CutModel;
  position: number;
  isDownloading: boolean;
  onPick(model: CutModel, url: string): void;
}

export function ModelTile(props: ModelTileProps): ReactElement {
  const [attempt, setAttempt] = useState(0);
  // A list hands one tile to many models, and each starts afresh.
  return (
    <Attempt
      key={`${props.model.id} ${attempt}`}
      attempt={attempt}
      onRetry={() => setAttempt(attempt + 1)}
      {...props}
    />
  );
}

function Attempt(props: ModelTileProps & { attempt: number; onRetry(): void }): ReactElement {
  const { model, position, isDownloading, onPick, attempt, onRetry } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useWords();
  const { currentData: url, isError } = useModelImageUrlQuery(
    { imageKey: model.imageKey, attempt },
    { refetchOnFocus: false },
  );
  const [picture, setPicture] = useState<'coming' | 'shown' | 'broken'>('coming');
  const isOverdue = useHasElapsed(PICTURE_WAIT_MS);
  const isUnavailable = picture === 'broken' || (picture === 'coming' && (isOverdue || (isError && !url)));
  const tags = { position, length: t(`common.hairLength.${model.length}`), gender: t(`common.gender.${model.gender}`) };

  return (
    <Touchable
      aria-label={t(isUnavailable ? 'charts.models.tileWithoutPicture' : 'charts.models.tile', tags)}
      aria-busy={isDownloading}
      disabled={!url && !isUnavailable}
      onPress={url && !isUnavailable ? () => onPick(model, url) : onRetry}
      style={styles.tile}
    >
      <View style={styles.picture}>
        {url && picture !== 'broken' && (
          <Image
            // Asking for the same address again would only join the request that hangs.
            source={{ uri: attempt === 0 ? url : `${url}&attempt=${attempt}` }}
            resizeMethod="resize"
            onLoad={() => setPicture('shown')}
            onError={() => setPicture('broken')}
            accessibilityIgnoresInvertColors
            style={styles.image}
          />
        )}
        {isUnavailable && <PhotoPlaceholder icon="image-off-outline" message={`${t('charts.models.noPicture')} `} />}
        {!isUnavailable && picture === 'coming' && !isDownloading && (
          <ActivityIndicator color={colors.inkSoft} aria-hidden />
        )}
        {isDownloading && <ActivityIndicator color={colors.accent} aria-hidden style={styles.spinner} />}
      </View>
      <View style={styles.tags}>
        <Text variant="label">{tags.length} </Text>
        <Text variant="caption" color="inkSoft">
          {tags.gender}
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
