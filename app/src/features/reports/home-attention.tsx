import { Attention } from './dashboard/attention';

export default function HomeAttention() {
  return <Attention hidesWhenEmpty />;
}
