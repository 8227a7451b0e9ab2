import ICAL from 'ical.js';

/** Parses with ical.js, which shares no code with the server's generator. */
export function parseCalendarEvents(text) {
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => {
      const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(
        component,
      );
      // toString keeps the Z suffix, so a floating time does not equal a UTC instant.
      return {
        uid,
        sequence,
        summary,
        location,
        description,
        start: startDate.toString(),
        end: endDate.toString(),
      };
    });
}
