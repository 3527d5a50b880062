export { AttendanceScreen } from './AttendanceScreen';
export { EventFormScreen } from './EventFormScreen';
export { ScheduleScreen } from './ScheduleScreen';
