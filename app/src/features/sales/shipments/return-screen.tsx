import { LotFormScreen } from './lot-form';

export default function ReturnScreen({ id }: { id: string }) {
  return <LotFormScreen id={id} type="return" />;
}
