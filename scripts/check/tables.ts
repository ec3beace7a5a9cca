import { checkJsonFolder } from './runChecks';
import { firstDifference, publishedSchema } from './tablesDifference';

void checkJsonFolder(publishedSchema, firstDifference);
