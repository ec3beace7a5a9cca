import { firstDifference } from './matchesDifference';
import { recordedMatchSchema } from './recordedMatch';
import { checkJsonFolder } from './runChecks';

void checkJsonFolder(recordedMatchSchema, firstDifference);
