import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import type { Appointment } from "@shared/api/appointments";
import { endOf } from "@shared/appointments/rules";
import { localDateAt } from "@shared/dates";
import type { Format } from "@shared/format";

export const hoursOf = (appointment: Appointment, format: Format, timeZone: string) =>
  `${format.time(appointment.start, timeZone)}–${format.time(endOf(appointment), timeZone)}`;

/** An appointment's day and hours in words, in the practice's zone. */
export function useAppointmentTimes(appointment: Appointment) {
  const { format, today, timeZone } = usePracticeCalendar();
  const hours = hoursOf(appointment, format, timeZone);
  return { hours, dayAndHours: `${format.day(localDateAt(appointment.start, timeZone), today)}, ${hours}` };
}
