import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RoomPhoto } from '../../components/RoomPhoto';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, POSTER_ASPECT_RATIO, radius, spacing } from '../../ui/theme';

export function PhotoPager({ urls }: { urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(0);
  if (urls.length <= 1) return <RoomPhoto url={urls[0]} style={styles.photo} />;

  function showPhoto(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * width });
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(width && Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {urls.map((url, index) => (
          <RoomPhoto
            key={index}
            url={url}
            accessibilityLabel={t('room.photo', { number: index + 1, total: urls.length })}
            style={[styles.photo, { width }]}
          />
        ))}
      </ScrollView>
      <View style={styles.controls}>
        <View style={styles.controlsBackground} />
        <IconButton
          icon={ChevronLeft}
          color="onScrim"
          accessibilityLabel={t('room.previousPhoto')}
          isDisabled={currentIndex === 0}
          onPress={() => showPhoto(currentIndex - 1)}
        />
        <Text variant="small" color="onScrim" isBold isTabular style={styles.counter}>
          {currentIndex + 1}/{urls.length}
        </Text>
        <IconButton
          icon={ChevronRight}
          color="onScrim"
          accessibilityLabel={t('room.nextPhoto')}
          isDisabled={currentIndex === urls.length - 1}
          onPress={() => showPhoto(currentIndex + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: { aspectRatio: POSTER_ASPECT_RATIO },
  photo: { borderRadius: 0 },
  controls: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  controlsBackground: {
    position: 'absolute',
    inset: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
  counter: { marginHorizontal: -spacing.sm, pointerEvents: 'none' },
}));
