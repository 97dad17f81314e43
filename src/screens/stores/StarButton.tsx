import type { ReactElement } from 'react';
import { IconButton, useToast } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStarredId, storeStarred } from '../../store/stores/starSlice';
import { useWords } from '../../utils/strings';

export function StarButton({ storeId }: { storeId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { t } = useWords();
  const isStarred = useAppSelector(selectStarredId) === storeId;
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'accent' : 'ink'}
      label={t(isStarred ? 'map.star.remove' : 'map.star.add')}
      onPress={() => {
        dispatch(storeStarred(isStarred ? null : storeId));
        if (!isStarred) toast((t) => t('map.star.added'), 'star');
      }}
    />
  );
}
