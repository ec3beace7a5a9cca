import { checkJsonList } from './runChecks';
import { findTimetableFault, timetableCaseSchema } from './timetableFault';

void checkJsonList(timetableCaseSchema, findTimetableFault);
