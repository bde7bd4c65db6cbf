import { developmentStack } from '../stack/configuration';
import { prepareDatabase } from '../stack/processes';

prepareDatabase(developmentStack, '--reset', '--seed');
console.log('The development data is new. Sign in again in each open app.');
