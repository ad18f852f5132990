import { StepList } from './first-steps';

export default function FirstStepsOnTop() {
  return <StepList isOnTop />;
}
