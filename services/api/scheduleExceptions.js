import { defineResource } from './defineResource';

const scheduleExceptions = defineResource({
  type: 'schedule_exception',
  path: '/schedule-exceptions',
});

export default scheduleExceptions;
