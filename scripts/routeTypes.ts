// Writes the type of every route, so that the type check catches a link to one that does not exist.
import { expo } from './expo';

expo(['customize', 'tsconfig.json']);
