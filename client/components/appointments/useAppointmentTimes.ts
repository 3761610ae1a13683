import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import type { Appointment } from "@shared/api/appointments";
import { endOf } from "@shared/appointments/rules";
import { localDateAt } from "@shared/dates";

/** An appointment's day and hours in words, in the practice's zone. */
export function useAppointmentTimes(appointment: Appointment) {
  const { format, today, timeZone } = usePracticeCalendar();
  const hours = `${format.time(appointment.start, timeZone)}–${format.time(endOf(appointment), timeZone)}`;
  return { hours, dayAndHours: `${format.day(localDateAt(appointment.start, timeZone), today)}, ${hours}` };
}
