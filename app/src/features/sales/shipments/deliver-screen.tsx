import { LotFormScreen } from './lot-form';

export default function DeliverScreen({ id }: { id: string }) {
  return <LotFormScreen id={id} type="delivery" />;
}
