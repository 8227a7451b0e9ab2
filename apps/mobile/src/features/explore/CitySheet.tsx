import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCitiesQuery } from '../../api/rooms';
import type { Coordinates } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/useDeviceServices';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { FieldError } from '../../ui/FieldError';
import { LoadingState } from '../../ui/LoadingState';
import { PickerSheet } from '../../ui/PickerSheet';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { findNearestCity } from './findNearestCity';

/** About 100 m, so that the exact position never leaves the device. */
const COORDINATE_FRACTION_DIGITS = 3;

interface CitySheetProps {
  selectedCity: string | undefined;
  onSelect: (city: string | undefined, coordinates?: Coordinates) => void;
  onClose: () => void;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));
}

/** Visible while it is mounted. A position that arrives after it has closed is ignored. */
export function CitySheet({ selectedCity, onSelect, onClose }: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useDeviceServices();
  const { data, error, refetch } = useCitiesQuery();
  const locationRequest = useMutation({ mutationFn: () => location.getCurrentCoordinates() });

  if (!data) {
    return (
      <Sheet isVisible title={t('explore.city')} onClose={onClose}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Sheet>
    );
  }
  const cities = data.items;

  function handleCoordinates(coordinates: Coordinates | null): void {
    if (!coordinates) return;
    onSelect(findNearestCity(cities, coordinates)?.name, {
      lat: roundDegrees(coordinates.lat),
      lng: roundDegrees(coordinates.lng),
    });
    onClose();
  }

  return (
    <PickerSheet
      isVisible
      title={t('explore.city')}
      options={[
        { value: null, label: t('explore.allCities') },
        ...cities.map(({ name }) => ({ value: name, label: name })),
      ]}
      selectedValue={selectedCity ?? null}
      onSelect={(city) => onSelect(city ?? undefined)}
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('explore.useLocation')}
        isLoading={locationRequest.isPending}
        onPress={() => locationRequest.mutate(undefined, { onSuccess: handleCoordinates })}
      />
      {locationRequest.data === null || locationRequest.isError ? (
        <FieldError message={t('explore.locationUnavailable')} />
      ) : (
        <Text variant="small" color="textMuted">
          {t('explore.useLocationDescription')}
        </Text>
      )}
    </PickerSheet>
  );
}
