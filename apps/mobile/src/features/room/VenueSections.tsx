import type { Venue } from '@escape-room/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../device/useDeviceServices';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useErrorToast } from '../../ui/useErrorToast';

export function VenueSections({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useDeviceServices();
  const showErrorToast = useErrorToast();

  function openMap(): void {
    linkOpener.openMap(venue, venue.name).catch(showErrorToast);
  }

  return (
    <>
      <Section title={t('room.location')}>
        <Text>{venue.name}</Text>
        <Text color="textMuted" selectable>
          {venue.address}
        </Text>
        <Button
          variant="secondary"
          icon={MapPin}
          label={t('room.openInMaps')}
          onPress={openMap}
          style={styles.mapButton}
        />
      </Section>
      <Section title={t('room.cancellation')}>
        <Text color="textMuted">
          {t('room.cancellationTerms', { count: venue.cancellationCutoffHours })}
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  mapButton: { marginTop: spacing.md, marginBottom: spacing.sm },
});
