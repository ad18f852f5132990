import { msg } from '@erp/domain/core/text';
import { route } from '../../kit/routes';
import { importRoute } from '../../kit/shared-routes';

export const importRoutes = {
  all: route('ImportAndExport', 'import'),
  kind: importRoute,
  eInvoice: route('ImportEInvoice', 'e-invoice'),
};

export const importWords = {
  title: msg('Nhập, xuất dữ liệu', 'Import and export'),
  eInvoice: msg('Hóa đơn điện tử', 'E-invoice XML'),
  chooseFile: msg('Chọn tệp', 'Choose a file'),
  chooseAnother: msg('Chọn tệp khác', 'Choose another file'),
};
