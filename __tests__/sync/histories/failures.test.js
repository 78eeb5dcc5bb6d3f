import { anySteps } from './steps';
import { testHistories } from './testHistories';

testHistories('devices end up equal, no edit disappears unseen, and only clashes make notices', anySteps(70));
