import type { Guide } from '../../common/guides';
import afterLosingYourTemper from './after-losing-your-temper.json';
import confession from './confession.json';
import examen from './examen.json';
import fastingAndFridays from './fasting-and-fridays.json';
import firstThreeMinutes from './first-three-minutes.json';
import householdBudget from './household-budget.json';
import morningOffering from './morning-offering.json';
import prayingWithYourWife from './praying-with-your-wife.json';
import rosary from './rosary.json';
import smokeAlarms from './smoke-alarms.json';
import sundayMass from './sunday-mass.json';
import teachingChildrenToPray from './teaching-children-to-pray.json';

/**
 * Every guide in display order, unfiltered. Screens use `listGuides` and `findGuide` instead.
 * JSON imports widen string literals, so a schema test validates the type assertion.
 */
export const GUIDES = [
  morningOffering,
  examen,
  confession,
  sundayMass,
  rosary,
  fastingAndFridays,
  prayingWithYourWife,
  teachingChildrenToPray,
  afterLosingYourTemper,
  householdBudget,
  smokeAlarms,
  firstThreeMinutes,
] as readonly Guide[];
