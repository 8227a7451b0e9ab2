/** A Venue as JSON, over `venues`. A booking passes the cutoff that it copied. */
export function buildVenueJsonSql(cutoffHoursSql: string): string {
  return `json_build_object('id', venues.id, 'name', venues.name, 'city', venues.city,
    'country', venues.country, 'address', venues.address, 'lat', venues.lat, 'lng', venues.lng,
    'placeId', venues.place_id, 'phone', venues.phone, 'timeZone', venues.time_zone,
    'cancellationCutoffHours', ${cutoffHoursSql},
    'minimumNoticeMinutes', venues.minimum_notice_minutes)`;
}
