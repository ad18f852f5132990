import type { StandardRole } from '@erp/domain/setup/standard-roles';

const person = (role: StandardRole, fullName: string, mailbox: string) => ({
  role,
  fullName,
  email: `${mailbox}@banmai.example`,
});

/** The staff of the demo company, a coffee roaster in Buôn Ma Thuột. All are invented. */
export const cast = {
  executive: person('executive', 'Nguyễn Văn Minh', 'minh'),
  chiefAccountant: person('chiefAccountant', 'Trần Thị Hương', 'huong'),
  warehouseManager: person('warehouseManager', 'Lê Quang Dũng', 'dung'),
  storekeeper: person('storekeeper', 'Phạm Văn Tài', 'tai'),
  foreman: person('foreman', 'Hoàng Đức Thắng', 'thang'),
  salesHead: person('salesHead', 'Võ Thị Lan', 'lan'),
  salesRep: person('salesRep', 'Đặng Hoàng Nam', 'nam'),
  secondRep: person('salesRep', 'Huỳnh Ngọc Trâm', 'tram'),
  accountant: person('accountant', 'Bùi Thu Trang', 'trang'),
  employee: person('employee', 'Lương Đăng Khoa', 'khoa'),
  administrator: person('administrator', 'Đỗ Anh Tuấn', 'tuan'),
};
