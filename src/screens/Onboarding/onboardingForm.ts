import type { LifeStage } from '../../../libs/common/models';
import type { OnboardingInput } from '../../../libs/redux/profile';

export interface OnboardingFormValues extends Omit<
  OnboardingInput,
  'lifeStage'
> {
  lifeStage: LifeStage | null;
}
