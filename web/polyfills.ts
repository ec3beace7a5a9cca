// Built-ins that Chromium 79 lacks. `npm run check:browsers` names any that are missing here.
import 'core-js/modules/es.array.at';
import 'core-js/modules/es.array.find-last';
