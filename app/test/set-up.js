import { switchOffPhone } from './phone';

afterEach(switchOffPhone);
