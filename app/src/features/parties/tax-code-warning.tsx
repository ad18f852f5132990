import { taxCodeWarning } from '@erp/domain/parties/tax-code';
import { Banner } from '../../ui/banner';

export function TaxCodeWarning({ taxCode }: { taxCode?: string | null }) {
  const warning = taxCodeWarning(taxCode);
  return warning && <Banner tone="warning" label={warning} />;
}
