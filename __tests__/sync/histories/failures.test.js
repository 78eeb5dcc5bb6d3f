import { anySteps } from './steps';
import { testHistories } from './testHistories';

testHistories('devices end up equal, and no edit disappears without being shown', anySteps(70));
