import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedRoomsQuery, type SavedList } from '../../api/savedRooms';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useSavedRoomUpdater } from '../../components/useSavedRoomUpdater';
import type { TabScreenProps } from '../../navigation/routes';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SegmentedTabs } from '../../ui/SegmentedTabs';
import { PlayedTotals } from './PlayedTotals';
import { SavedRoomRow } from './SavedRoomRow';

const SAVED_LISTS: SavedList[] = ['favourites', 'played'];
const ICON_BY_LIST = { favourites: Heart, played: CircleCheck };

export function SavedScreen({ navigation, route }: TabScreenProps<'Saved'>): ReactElement {
  const { t } = useTranslation();
  // The param comes from a URL, so it can be any string.
  const list = route.params?.list === 'played' ? 'played' : 'favourites';
  const roomsQuery = useSavedRoomsQuery(list);
  const updateSavedRoom = useSavedRoomUpdater(list);

  return (
    <Screen
      title={t('common.tabs.Saved')}
      banner={<OfflineBanner query={roomsQuery} />}
      isScrollable={false}
    >
      <SegmentedTabs
        options={SAVED_LISTS.map((value) => ({ value, label: t(`saved.lists.${value}`) }))}
        selectedValue={list}
        onSelect={(selectedList) => navigation.setParams({ list: selectedList })}
      />
      <PagedList
        key={list}
        query={roomsQuery}
        header={list === 'played' ? <PlayedTotals /> : undefined}
        renderItem={(room) => (
          <SavedRoomRow
            room={room}
            onRemove={() => updateSavedRoom({ roomId: room.id, isSaved: false })}
          />
        )}
        Separator={Divider}
        emptyState={
          <EmptyState
            icon={ICON_BY_LIST[list]}
            title={t('saved.emptyTitle')}
            message={t(`saved.emptyMessages.${list}`)}
            action={{
              label: t('room.exploreRooms'),
              onPress: () => navigation.navigate('Explore'),
            }}
          />
        }
      />
    </Screen>
  );
}
